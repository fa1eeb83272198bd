import { useState, type ReactNode } from 'react';

import { ALL_TERRITORIES, TerritoryOptions } from '@/components/pickers/TerritoryOptions';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { Touchable } from '@/components/ui/Touchable';
import { ValueBox } from '@/components/ui/ValueBox';
import { useBackUp } from '@/hooks/backup/useBackUp';
import { useExport } from '@/hooks/sharing/useExport';
import { useExportSummary } from '@/hooks/sharing/useExportSummary';
import { describePrivate } from '@/lib/exchange/export/privateKinds';
import type { ExportScope } from '@/lib/exchange/export/scope';
import type { FileFormat } from '@/lib/services/files';
import { closeSheet, ignoreSecondTap, openSheet } from '@/lib/stores/overlay.store';

import { ExportPreview } from './ExportPreview';

const FORMATS: Record<FileFormat, string> = { csv: 'CSV', json: 'JSON', pdf: 'PDF' };

const FORMAT_HINTS: Record<FileFormat, string> = {
  csv: 'A spreadsheet, with one row for each house.',
  json: 'Every visit, for Doorbook on another phone.',
  pdf: 'A page to hand back: progress, do-not-calls and not-at-homes.',
};

function ExportSheet({ openingId }: { openingId: string | undefined }): ReactNode {
  const [territoryId, setTerritoryId] = useState(openingId);
  const [isChoosing, setIsChoosing] = useState(false);
  const [format, setFormat] = useState<FileFormat>('csv');
  const [withNotes, setWithNotes] = useState(false);
  const exportRecords = useExport();
  const backUp = useBackUp();
  const scope: ExportScope = { territoryId, contents: withNotes ? 'with_notes' : 'no_notes' };
  const summary = useExportSummary(scope);
  const name = summary.territoryName ?? ALL_TERRITORIES;

  const choose = (chosenId: string | undefined): void => {
    setTerritoryId(chosenId);
    setIsChoosing(false);
    ignoreSecondTap();
  };
  const share = async (): Promise<void> => {
    if (await exportRecords(format, scope)) closeSheet();
  };
  const backUpInstead = (): unknown => {
    closeSheet();
    return backUp();
  };

  if (isChoosing) return <TerritoryOptions chosenId={territoryId} onChoose={choose} />;
  return (
    <>
      <Field label="Territory">
        <Touchable aria-label={`Territory: ${name}`} onPress={() => setIsChoosing(true)}>
          <ValueBox text={name} glyph="down" />
        </Touchable>
      </Field>
      <ChoiceField
        grow
        label="Format"
        options={FORMATS}
        value={format}
        onChange={setFormat}
        hint={FORMAT_HINTS[format]}
      />
      <Toggle
        label="Include notes"
        detail={describePrivate(format)}
        isOn={withNotes}
        onChange={setWithNotes}
      />
      <ExportPreview {...summary} />
      {format === 'json' && !withNotes && (
        <Notice
          tone="neutral"
          title="This file is not a backup"
          message="It would bring no notes or people to a new phone."
          actions={[{ label: 'Back up everything', onPress: backUpInstead }]}
        />
      )}
      <Button glyph="share" label="Share" onPress={share} />
    </>
  );
}

/** Notes start off each time, so that they leave the phone only on purpose. */
export function openExportSheet(territoryId?: string): void {
  openSheet({ title: 'Export', content: <ExportSheet openingId={territoryId} /> });
}
