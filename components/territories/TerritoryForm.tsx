import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { TextLink } from '@/components/ui/TextLink';
import { SPACE } from '@/constants/theme';
import { useForm, type Submission } from '@/hooks/forms/useForm';
import { goHome, goOnTo, goTo } from '@/hooks/navigation/go';
import { useDeletePlace } from '@/hooks/places/useDeletePlace';
import { saveTerritory } from '@/lib/actions/territories';
import { FIELDS } from '@/lib/records/fields/table';
import { NO_PARENT, type Territory } from '@/lib/records/types';
import { addedIds } from '@/lib/storage/repository';
import { HOLDING_DATES } from '@/lib/territories/holding';

import { OptionalDateField } from './OptionalDateField';

/** Goes on to the next step for a territory just made, so that Back from there shows the territory. */
function openOverTerritory(route: '/street/new' | '/paste'): Submission['after'] {
  return (receipt) => {
    const [id = ''] = addedIds(receipt, 'territories');
    goOnTo('/territory/[id]', { id });
    goTo(route, { territoryId: id });
  };
}

export function TerritoryForm({ territory }: { territory?: Territory }): ReactNode {
  const { name = '', number = '', town = '', notes = '' } = territory ?? {};
  const { receivedAt = '', dueBackAt = '', returnedAt = '' } = territory ?? {};
  const form = useForm({
    form: 'territory',
    ownerId: territory?.id ?? NO_PARENT,
    initial: { name, number, town, notes, receivedAt, dueBackAt, returnedAt },
    picked: HOLDING_DATES,
  });
  const remove = useDeletePlace();
  const submit = (after?: Submission['after']): Promise<void> =>
    form.submit(() => ({
      action: saveTerritory(form.values, territory?.id),
      subject: form.values.name,
      after,
    }));

  const saving: ButtonProps = { label: 'Save', onPress: () => submit() };
  const goingOn: ButtonProps = {
    label: 'Save and add a street',
    onPress: () => submit(openOverTerritory('/street/new')),
  };
  // What has been typed is saved first, and the addresses then go into that territory.
  const paste = (): unknown => (form.hasTyped ? submit(openOverTerritory('/paste')) : goOnTo('/paste'));

  return (
    <FormScreen
      title={territory ? 'Edit territory' : 'New territory'}
      form={form}
      buttons={territory ? [saving] : [{ ...saving, variant: 'tinted' }, goingOn]}
    >
      <Column>
        <TextField
          rule={FIELDS.territories.name}
          autoFocus={!territory}
          autoCapitalize="words"
          {...form.field('name')}
        />
        {!territory && (
          <Row style={styles.link}>
            <TextLink glyph="paste" label="Paste addresses" onPress={paste} />
          </Row>
        )}
      </Column>
      <TextField rule={FIELDS.territories.number} placeholder="Optional" {...form.field('number')} />
      <TextField
        rule={FIELDS.territories.town}
        placeholder="Optional"
        hint="Completes the address for lookup and sharing"
        autoCapitalize="words"
        {...form.field('town')}
      />
      <TextField rule={FIELDS.territories.notes} {...form.field('notes')} />
      {HOLDING_DATES.filter((date) => territory || date !== 'returnedAt').map((date) => (
        <OptionalDateField key={date} label={FIELDS.territories[date].label} {...form.field(date)} />
      ))}
      {territory && (
        <Button
          variant="outlined"
          destructive
          label="Delete territory"
          onPress={() => remove('territories', territory.id, name, goHome)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ link: { marginBottom: -SPACE.md } });
