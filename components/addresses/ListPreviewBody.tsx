import type { ReactNode } from 'react';

import { MergeDetails } from '@/components/merging/MergeDetails';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ListImport } from '@/hooks/addresses/useListImport';
import type { ListPreview } from '@/lib/addresses/previewList';

import { Columns } from './Columns';
import { Counts } from './Counts';
import { Destination } from './Destination';
import { LeftOutNotice, LeftOutRows, UnplacedDoNotCalls } from './LeftOutRows';
import { PlannedStreets } from './PlannedStreets';
import { Meanings, OpenQuestions } from './Questions';
import { Section } from './Section';
import { TerritoryTicks } from './TerritoryTicks';
import { VisitTime } from './VisitTime';

function Findings({ preview, list }: { preview: ListPreview; list: ListImport }): ReactNode {
  const { territories, taken, questions, warning, merge } = preview;
  const { layouts, leftOut, remarks } = preview.reading;
  const unused = leftOut.filter(({ isDoNotCall }) => !isDoNotCall);
  const suggestions = questions.filter(({ suggested }) => suggested !== undefined);
  const [only] = territories.length === 1 ? territories : [];
  return (
    <>
      {territories.length > 0 && <Counts preview={preview} />}
      {territories.length === 0 && layouts && (
        <Notice
          tone="warning"
          title="No addresses yet"
          message="Say which column holds the street or the whole address."
        />
      )}
      <UnplacedDoNotCalls
        rows={leftOut.filter(({ isDoNotCall }) => isDoNotCall)}
        noun={layouts ? 'Row' : 'Line'}
      />
      {layouts && <LeftOutNotice rows={unused} />}
      {warning !== undefined && <Notice tone="warning" title={warning} />}
      <OpenQuestions questions={questions.filter(({ suggested }) => suggested === undefined)} list={list} />
      <VisitTime taken={taken} list={list} />
      {only && <Destination planned={only} list={list} />}
      {territories.length > 1 && <TerritoryTicks territories={territories} list={list} />}
      {layouts && (
        <Columns
          layouts={layouts}
          questions={suggestions.filter(({ topic }) => topic === 'layout')}
          list={list}
        />
      )}
      <Meanings questions={suggestions.filter(({ topic }) => topic !== 'layout')} list={list} />
      {remarks.length > 0 && <Notice tone="neutral" title="How it was read" message={remarks.join('\n')} />}
      {taken.length > 0 && (
        <Section title="Doors">
          <PlannedStreets territories={taken} />
        </Section>
      )}
      {!layouts && unused.length > 0 && (
        <Section title="Not used">
          <LeftOutRows rows={unused} noun="Line" />
        </Section>
      )}
      <MergeDetails
        preview={merge.preview}
        chosen={list.choices.chosen}
        onChoose={(chosen) => list.choose({ chosen })}
      />
    </>
  );
}

/** The preview of a file and of pasted text alike. What needs the user comes first. */
export function ListPreviewBody({ list }: { list: ListImport }): ReactNode {
  const { preview, progress } = list;
  return (
    <>
      {progress !== undefined && !preview && (
        <ProgressBar label="Reading the list" percent={Math.round(progress * 100)} />
      )}
      {preview && <Findings preview={preview} list={list} />}
    </>
  );
}
