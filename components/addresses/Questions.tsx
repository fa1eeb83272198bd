import type { ReactNode } from 'react';

import { ShowMore } from '@/components/layout/ShowMore';
import { Button } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { InView } from '@/components/ui/InView';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ListImport } from '@/hooks/addresses/useListImport';
import { answerTo, sameForOthers, type Answers, type Question } from '@/lib/addresses/questions';

import { PickerRow } from './PickerRow';
import { Section, SectionRow } from './Section';

const SHOWN_AT_FIRST = 12;

interface QuestionsProps {
  questions: readonly Question[];
  list: ListImport;
}

interface QuestionRowProps {
  question: Question;
  answers: Answers;
  onAnswer: (answers: Answers) => void;
  error?: string;
}

export function QuestionRow({ question, answers, onAnswer, error }: QuestionRowProps): ReactNode {
  const { id, title, detail, options } = question;
  return (
    <SectionRow>
      <Column>
        <Text size="small" weight="semibold">
          {title}
        </Text>
        {detail !== undefined && (
          <Text size="caption" color="quiet">
            {detail}
          </Text>
        )}
      </Column>
      <Choices
        label={title}
        options={options as Record<string, string>}
        value={answerTo(question, answers) ?? ''}
        onChange={(value) => onAnswer({ [id]: value })}
      />
      {error !== undefined && (
        <Text role="alert" size="small" color="danger">
          {error}
        </Text>
      )}
    </SectionRow>
  );
}

/** Those that Doorbook cannot answer. Each stays in its place once answered, so that it can be changed. */
export function OpenQuestions({ questions, list }: QuestionsProps): ReactNode {
  const { choices, problems, refusals, answer } = list;
  if (questions.length === 0) return null;
  const firstOpen = questions.findIndex((question) => answerTo(question, choices.answers) === undefined);
  const lastAnswered = questions[firstOpen - 1];
  const others = lastAnswered ? sameForOthers(lastAnswered, questions, choices.answers) : {};
  const otherCount = Object.keys(others).length;
  return (
    <Section title="What does this mean?">
      <ShowMore
        isRuled
        items={questions}
        atFirst={SHOWN_AT_FIRST + Math.max(0, firstOpen)}
        noun={['question']}
      >
        {(question) =>
          problems.questions && question === questions[firstOpen] ? (
            <InView cue={refusals}>
              <QuestionRow
                question={question}
                answers={choices.answers}
                onAnswer={answer}
                error={problems.questions}
              />
            </InView>
          ) : (
            <>
              <QuestionRow question={question} answers={choices.answers} onAnswer={answer} />
              {question === lastAnswered && otherCount > 1 && (
                <Button
                  variant="bare"
                  label={`Same for the other ${otherCount}`}
                  onPress={() => answer(others)}
                />
              )}
            </>
          )
        }
      </ShowMore>
    </Section>
  );
}

/** What each status that Doorbook knows will mean. */
export function Meanings({ questions, list: { choices, answer } }: QuestionsProps): ReactNode {
  if (questions.length === 0) return null;
  return (
    <Section title="What each status means">
      <ShowMore isRuled items={questions} atFirst={SHOWN_AT_FIRST} noun={['status', 'statuses']}>
        {(question) => {
          const value = answerTo(question, choices.answers) ?? '';
          return (
            <PickerRow
              label={question.title}
              labelDetail={question.detail}
              shown={question.options[value] ?? ''}
              isDanger={value === 'doNotCall'}
              title={question.title}
              options={Object.entries(question.options)}
              value={value}
              onPick={(picked) => answer({ [question.id]: picked })}
            />
          );
        }}
      </ShowMore>
    </Section>
  );
}
