import { Fragment, useState, type ReactNode } from 'react';

import { ShowMore } from '@/components/layout/ShowMore';
import { Button } from '@/components/ui/Button';
import { Rule } from '@/components/ui/Rule';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { ListImport } from '@/hooks/addresses/useListImport';
import type { Question } from '@/lib/addresses/questions';
import { columnName, filledColumns, sampleOf } from '@/lib/addresses/table/columns';
import { columnsWith, JOB_LABELS, JOBS, type Job } from '@/lib/addresses/table/jobs';
import { answersGivingJob, layoutId, sheetAnswerId, type Layout } from '@/lib/addresses/table/layouts';
import { clipped, quoted } from '@/lib/addresses/words/plain';
import { groupBy } from '@/lib/basics/groupBy';
import { shortened } from '@/lib/format/shortened';
import { counted } from '@/lib/format/words';

import { PickerRow } from './PickerRow';
import { QuestionRow } from './Questions';
import { Section, SectionRow } from './Section';

const SHEETS_AT_FIRST = 6;
const LAYOUTS_AT_FIRST = 3;
const SAMPLE_LENGTH = 24;
const MAIN_JOBS: readonly Job[] = ['street', 'number', 'address', 'unit', 'floor', 'status', 'doNotCall'];
const OTHER_JOBS = JOBS.filter((job) => job !== 'none' && !MAIN_JOBS.includes(job));

function ColumnRow({
  layout,
  column,
  list,
}: {
  layout: Layout;
  column: number;
  list: ListImport;
}): ReactNode {
  const job = layout.jobs[column] ?? 'none';
  const name = shortened(columnName(layout.table, column));
  const [sample = 'Empty'] = sampleOf(layout.table, column, 1);
  return (
    <PickerRow
      label={JOB_LABELS[job]}
      shown={name}
      shownDetail={clipped(sample, SAMPLE_LENGTH)}
      title={`What is in ${quoted(name)}?`}
      options={Object.entries(JOB_LABELS)}
      value={job}
      onPick={(picked) => list.answer(answersGivingJob(layout, column, picked))}
    />
  );
}

/** The columns that make the doors, with the others named beneath until they are asked for. */
function ColumnRows({ layout, list }: { layout: Layout; list: ListImport }): ReactNode {
  const { table, jobs } = layout;
  const [showsAll, setShowsAll] = useState(
    !table.isRecognised || columnsWith(jobs, 'street', 'address').length === 0,
  );
  const filled = (some: readonly Job[]): number[] =>
    some.flatMap((job) => columnsWith(jobs, job)).filter((column) => filledColumns(table).has(column));
  const shown = filled(showsAll ? JOBS : MAIN_JOBS);
  const folded = Object.entries({ 'Also read': filled(OTHER_JOBS), [JOB_LABELS.none]: filled(['none']) })
    .filter(([, columns]) => columns.length > 0)
    .map(([label, columns]) =>
      shortened(`${label}: ${columns.map((at) => columnName(table, at)).join(', ')}`),
    );
  return (
    <>
      {shown.map((column, index) => (
        <Fragment key={column}>
          {index > 0 && <Rule />}
          <ColumnRow layout={layout} column={column} list={list} />
        </Fragment>
      ))}
      {!showsAll && folded.length > 0 && (
        <>
          <Rule />
          <SectionRow>
            {folded.map((line) => (
              <Text key={line} size="caption" color="quiet">
                {line}
              </Text>
            ))}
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
          <ShowMore isRuled items={layouts} atFirst={SHEETS_AT_FIRST} noun={['sheet']}>
            {({ table, isUsed }) => (
              <Toggle
                label={table.name}
                detail={counted(table.body.length, 'row')}
                isOn={isUsed}
                onChange={(isOn) => list.answer({ [sheetAnswerId(table)]: String(isOn) })}
              />
            )}
          </ShowMore>
        </Section>
      )}
      <ShowMore items={shown} atFirst={LAYOUTS_AT_FIRST} noun={['sheet']}>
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
      </ShowMore>
    </>
  );
}
