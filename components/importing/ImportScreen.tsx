import { useEffect, useState, type ReactNode } from 'react';

import { ButtonBar } from '@/components/layout/ButtonBar';
import { Page } from '@/components/layout/Page';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { MergeDetails } from '@/components/merging/MergeDetails';
import { PreviewCard } from '@/components/merging/PreviewCard';
import { NothingHere } from '@/components/navigation/NothingHere';
import { Text } from '@/components/ui/Text';
import { useImportAnswers } from '@/hooks/importing/useImportAnswers';
import { goBack } from '@/hooks/navigation/go';
import { openQuestion, type ImportPlan } from '@/lib/exchange/import/planImport';
import type { CheckedFile } from '@/lib/exchange/import/readFile';
import { formatDateTime } from '@/lib/format/dates';
import { describeCounts } from '@/lib/format/words';
import { streetAddress, territoryTitle } from '@/lib/places/address';
import { dropImport, useImportStore } from '@/lib/stores/import.store';

import { DeletionsQuestion, OwnerQuestion } from './ImportQuestions';

const STILL_TO_ANSWER = {
  owner: 'First say whose file it is.',
  deletions: 'First choose Delete or Keep, above.',
};

/** Such a file holds one person, with their house and its street. */
function HandedOver({ file }: { file: CheckedFile }): ReactNode {
  const [street] = file.lists.streets;
  const [house] = file.lists.houses;
  if (!street || !house) return null;
  const address = streetAddress({ house, street });
  return (
    <PreviewCard
      title="Handed over to you"
      items={file.lists.returnVisits.map(({ personLabel }) => `${personLabel} · ${address}`)}
    />
  );
}

function ImportPreview({ plan }: { plan: ImportPlan }): ReactNode {
  const { file, answers, merge } = plan;
  const { answer, accept } = useImportAnswers(plan);
  const question = openQuestion(plan);
  const [skipped, setSkipped] = useState<typeof question>();
  const { summary } = merge.preview;

  return (
    <Screen>
      <TopBar title="Import" subtitle={file.exportedAt && `Made ${formatDateTime(file.exportedAt)}`} />
      <Page>
        {file.handedOver && <HandedOver file={file} />}
        <OwnerQuestion plan={plan} onAnswer={answer} />
        {question === 'owner' ? (
          <PreviewCard
            title="In this file"
            hint={describeCounts((collection) => file.lists[collection].length)}
            items={file.lists.territories.map(territoryTitle)}
          />
        ) : (
          <>
            <DeletionsQuestion plan={plan} onAnswer={answer} />
            <PreviewCard
              title={merge.request.source === 'others' ? 'Their file adds' : 'Your file brings'}
              items={summary.length > 0 ? summary : ['Nothing new']}
            />
            <MergeDetails
              preview={merge.preview}
              chosen={answers.chosen}
              onChoose={(chosen) => answer({ ...answers, chosen })}
            />
          </>
        )}
      </Page>
      <ButtonBar
        buttons={[
          { label: 'Cancel', variant: 'bare', onPress: goBack },
          { label: 'Import records', onPress: () => (question ? setSkipped(question) : accept()) },
        ]}
      >
        {question !== undefined && question === skipped && (
          <Text role="alert" centered size="small" color="danger" isChrome>
            {STILL_TO_ANSWER[question]}
          </Text>
        )}
      </ButtonBar>
    </Screen>
  );
}

export function ImportScreen(): ReactNode {
  const plan = useImportStore(({ pending }) => pending);
  // The file may be tens of megabytes, and is not needed once the screen closes.
  useEffect(() => dropImport, []);
  if (plan) return <ImportPreview plan={plan} />;
  return <NothingHere title="No file is chosen" message="Choose Import in Settings to pick one." />;
}
