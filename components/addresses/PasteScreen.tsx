import type { ReactNode } from 'react';

import { FormScreen } from '@/components/forms/FormScreen';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { usePastedList } from '@/hooks/addresses/usePastedList';
import { useTerritory } from '@/hooks/territories/useTerritories';

import { ListPreviewBody } from './ListPreviewBody';
import { Refused } from './Section';

const EXAMPLE = 'Oak Rd 1-9 odd\nDo not call: 7\nNot at home: 3';

export function PasteScreen({ territoryId }: { territoryId: string | undefined }): ReactNode {
  const territory = useTerritory(territoryId);
  const { text, setText, list } = usePastedList(territory?.id);
  const isEmpty = text.trim() === '';
  const nothingFound =
    list.problems.doors && (isEmpty ? 'Paste or type some addresses first' : list.problems.doors);
  return (
    <FormScreen
      title="Paste addresses"
      subtitle={territory?.name}
      buttons={[{ label: 'Import records', onPress: list.accept }]}
    >
      <Column gap="xs">
        <TextField
          rule={{ label: 'Addresses', isNote: true }}
          autoFocus
          placeholder={EXAMPLE}
          hint={isEmpty ? 'A message, a partner’s reply, or cells copied from a spreadsheet.' : undefined}
          value={text}
          onChange={setText}
        />
        <Refused reason={list.refusal ?? nothingFound} refusals={list.refusals} />
      </Column>
      <ListPreviewBody list={list} />
    </FormScreen>
  );
}
