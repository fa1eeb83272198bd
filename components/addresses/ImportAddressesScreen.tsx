import { useEffect, type ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { NothingHere } from '@/components/navigation/NothingHere';
import { Text } from '@/components/ui/Text';
import { useListImport } from '@/hooks/addresses/useListImport';
import type { ListFile } from '@/lib/addresses/source';
import { dropListFile, useAddressesStore } from '@/lib/stores/addresses.store';

import { ListPreviewBody } from './ListPreviewBody';
import { Refused } from './Section';

function FilePreview({ file }: { file: ListFile }): ReactNode {
  const list = useListImport(file);
  // It may hold names and phones, and is not needed once the screen closes.
  useEffect(() => () => dropListFile(file), [file]);
  return (
    <FormScreen
      title="Import addresses"
      subtitle={list.progress === undefined ? file.fileName : `Reading… ${Math.round(list.progress * 100)}%`}
      buttons={[{ label: 'Import records', onPress: list.accept }]}
    >
      <Refused reason={list.refusal ?? list.problems.doors} refusals={list.refusals} />
      {file.isWorkbook && (
        <Text size="small" color="secondary">
          Colours and strike-through are not read. If either marks a do-not-call, mark it yourself.
        </Text>
      )}
      <ListPreviewBody list={list} />
    </FormScreen>
  );
}

export function ImportAddressesScreen(): ReactNode {
  const { file, offers } = useAddressesStore();
  // A second file can arrive from another app while the first is shown, and takes none of its answers.
  if (file) return <FilePreview key={offers} file={file} />;
  return <NothingHere title="No file is chosen" message="Choose Import in Settings to pick one." />;
}
