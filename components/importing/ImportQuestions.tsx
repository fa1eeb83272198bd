import type { ReactNode } from 'react';

import { PreviewCard } from '@/components/merging/PreviewCard';
import { Card } from '@/components/ui/Card';
import { ChoiceField } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { openQuestion, type ImportAnswers, type ImportPlan } from '@/lib/exchange/import/planImport';

interface QuestionProps {
  plan: ImportPlan;
  onAnswer: (answers: ImportAnswers) => void;
}

export function OwnerQuestion({ plan, onAnswer }: QuestionProps): ReactNode {
  if (!plan.asksOwner) return null;
  return (
    <Card variant={openQuestion(plan) === 'owner' ? 'selected' : 'plain'}>
      <ChoiceField
        grow
        label="Whose file is it?"
        options={{ mine: 'Mine', others: "Someone else's" }}
        value={plan.answers.owner ?? ''}
        // The other answers were to the other owner's questions.
        onChange={(owner) => onAnswer({ owner })}
        hint="Your own brings its later changes with it. Someone else's only adds."
      />
    </Card>
  );
}

export function DeletionsQuestion({ plan, onAnswer }: QuestionProps): ReactNode {
  const { deletedElsewhere } = plan.merge.preview;
  if (deletedElsewhere.length === 0) return null;
  return (
    <PreviewCard
      title="Deleted on your other device"
      tone="danger"
      items={deletedElsewhere}
      renderItem={({ name, detail }) => (
        <>
          <Text size="small" weight="medium">
            {name}
          </Text>
          {detail !== undefined && (
            <Text size="small" color="secondary">
              {detail}
            </Text>
          )}
        </>
      )}
    >
      <ChoiceField
        grow
        label="Delete here too, or keep?"
        options={{ delete: 'Delete', keep: 'Keep' }}
        value={plan.answers.deletions ?? ''}
        onChange={(deletions) => onAnswer({ ...plan.answers, deletions })}
      />
    </PreviewCard>
  );
}
