import { Fragment, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Rule } from '@/components/ui/CardSlice';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { ListImport } from '@/hooks/addresses/useListImport';
import type { Question } from '@/lib/addresses/questions';
import { columnName, sampleOf } from '@/lib/addresses/table/findTable';
import { columnsWith, JOB_LABELS, JOBS } from '@/lib/addresses/table/jobs';
import { answersGivingJob, layoutId, sheetAnswerId, type Layout } from '@/lib/addresses/table/layouts';
import { groupBy } from '@/lib/basics/groupBy';
import { shortened } from '@/lib/format/shortened';
import { counted } from '@/lib/format/words';

import { FirstFew } from './FirstFew';
import { PickerRow } from './PickerRow';
import { QuestionRow } from './Questions';
import { Section, SectionRow } from './Section';

const SHEETS_AT_FIRST = 6;
const LAYOUTS_AT_FIRST = 3;
const SAMPLE_LENGTH = 24;

function ColumnRows({ layout, list }: { layout: Layout; list: ListImport }): ReactNode {
  const { table, jobs } = layout;
  const leftBehind = columnsWith(jobs, 'none').filter((column) => sampleOf(table, column, 1).length > 0);
  const [showsAll, setShowsAll] = useState(columnsWith(jobs, 'street', 'address').length === 0);
  const used = JOBS.filter((job) => job !== 'none').flatMap((job) => columnsWith(jobs, job));
  return (
    <>
      {[...used, ...(showsAll ? leftBehind : [])].map((column, index) => {
        const job = jobs[column] ?? 'none';
        const name = shortened(columnName(table, column));
        const [sample = 'Empty'] = sampleOf(table, column, 1);
        return (
          <Fragment key={column}>
            {index > 0 && <Rule />}
            <PickerRow
              label={JOB_LABELS[job]}
              shown={name}
              shownDetail={
                sample.length > SAMPLE_LENGTH ? `${[...sample].slice(0, SAMPLE_LENGTH).join('')}…` : sample
              }
              title={`What is in “${name}”?`}
              options={Object.entries(JOB_LABELS)}
              value={job}
              onPick={(picked) => list.answer(answersGivingJob(layout, column, picked))}
            />
          </Fragment>
        );
      })}
      {!showsAll && leftBehind.length > 0 && (
        <>
          <Rule />
          <SectionRow>
            <Text size="caption" color="quiet">
              {shortened(`Left behind: ${leftBehind.map((column) => columnName(table, column)).join(', ')}`)}
            </Text>
          </SectionRow>
          <Button variant="bare" label="Show all columns" onPress={() => setShowsAll(true)} />
        </>
      )}
    </>
  );
}

interface ColumnsProps {
  layouts: readonly Layout[];
  /** About how the table is written, such as which side its house numbers are on. */
  questions: readonly Question[];
  list: ListImport;
}

/** Which sheets are read, and each column's job. Sheets with the same headings are shown as one. */
export function Columns({ layouts, questions, list }: ColumnsProps): ReactNode {
  const groups = [
    ...groupBy(
      layouts.filter(({ isUsed }) => isUsed),
      ({ table }) => layoutId(table),
    ).values(),
  ];
  const shown = groups.flatMap((group) => group.slice(0, 1));
  return (
    <>
      {layouts.length > 1 && (
        <Section title="Sheets">
          <FirstFew isRuled items={layouts} atFirst={SHEETS_AT_FIRST} noun={['sheet']}>
            {({ table, isUsed }) => (
              <Toggle
                label={table.name}
                detail={counted(table.body.length, 'row')}
                isOn={isUsed}
                onChange={(isOn) => list.answer({ [sheetAnswerId(table)]: String(isOn) })}
              />
            )}
          </FirstFew>
        </Section>
      )}
      <FirstFew items={shown} atFirst={LAYOUTS_AT_FIRST} noun={['sheet']}>
        {(layout) => (
          <Section title={shown.length > 1 ? `Columns of ${layout.table.name}` : 'Columns'}>
            {layout === shown[0] &&
              questions.map((question) => (
                <Fragment key={question.id}>
                  <QuestionRow question={question} answers={list.choices.answers} onAnswer={list.answer} />
                  <Rule />
                </Fragment>
              ))}
            <ColumnRows key={layoutId(layout.table)} layout={layout} list={list} />
          </Section>
        )}
      </FirstFew>
    </>
  );
}
