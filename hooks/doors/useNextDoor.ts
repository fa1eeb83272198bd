import { useState } from 'react';
import { Keyboard } from 'react-native';

import { goTo } from '@/hooks/navigation/go';
import { useFlagQuestions } from '@/hooks/places/useFlagQuestions';
import { useRecords } from '@/hooks/records/useRecords';
import { useRepository } from '@/hooks/records/useRepository';
import { addAndLog } from '@/lib/actions/doors';
import { gridOf } from '@/lib/doors/buildings';
import { doorAfter, doorNamed, guessNextDoor } from '@/lib/doors/nextDoor';
import { nextDoorCaption, type Caption } from '@/lib/format/doorWords';
import { FLAG_WARNING } from '@/lib/format/words';
import { streetAddress } from '@/lib/places/address';
import { FIELDS } from '@/lib/records/fields/table';
import { textProblem } from '@/lib/records/limits';
import type { Outcome, Street } from '@/lib/records/types';
import { confirm } from '@/lib/stores/overlay.store';

import { useQuickLog } from './useQuickLog';
import { useSaveVisit } from './useSaveVisit';
import type { StreetWalk } from './useStreetWalk';
import { useUnlistedDoorForm } from './useUnlistedDoorForm';

interface NextDoor {
  text: string;
  setText: (text: string) => void;
  caption: Caption;
  address: string;
  /** Set if the street already has this door. */
  houseId: string | undefined;
  /** Goes on with `job` only if the door can be logged. Otherwise it shows why not. */
  ifCallable: (job: () => unknown) => void;
  log: (outcome: Outcome) => Promise<void>;
  openForm: () => Promise<void>;
}

export function useNextDoor(street: Street, { reveal, setAddsAsIWalk }: StreetWalk): NextDoor {
  const { records } = useRepository();
  const openUnlisted = useUnlistedDoorForm(street);
  const saveVisit = useSaveVisit();
  const quickLog = useQuickLog();
  const { beforeSettingAt } = useFlagQuestions();
  const [typed, setTyped] = useState<string>();
  const [refusedText, setRefusedText] = useState<string>();
  const guess = useRecords(() => guessNextDoor(records, street.id));
  const text = typed ?? guess;
  const { house, flats } = useRecords(() => doorNamed(records, street.id, text));
  const caption = useRecords(() => nextDoorCaption(records, street.id, text));
  const problem = house ? undefined : textProblem(FIELDS.houses.number, text);
  const address = streetAddress({ house: house ?? { number: text.trim() }, street });

  const offerToSkip = async (): Promise<void> => {
    const message = `Someone at ${address} asked not to be visited. Nothing was logged.`;
    if (await confirm({ title: FLAG_WARNING, message, label: 'Skip this door' }))
      setTyped(doorAfter(records, street.id, text));
  };

  const ifCallable: NextDoor['ifCallable'] = (job) => {
    if (problem) return setRefusedText(text);
    Keyboard.dismiss();
    if (house?.doNotCall) void offerToSkip();
    else if (!flats) job();
    else if (gridOf(records, flats)) goTo('/street/[id]/building', { id: street.id, number: flats.number });
    else flats.houses.slice(0, 1).forEach(reveal);
  };

  const moveOn = (): void => {
    setTyped(undefined);
    setRefusedText(undefined);
    setAddsAsIWalk(true);
  };

  const log: NextDoor['log'] = async (outcome) => {
    if (!house && outcome === 'do_not_call' && !(await beforeSettingAt(address, []))) return;
    moveOn();
    if (house) reveal(house);
    const receipt = await (house
      ? quickLog(house.id, outcome)
      : saveVisit(addAndLog(street.id, text, outcome), address, outcome));
    if (!receipt) setTyped((since) => since ?? typed);
  };

  const openForm = async (): Promise<void> => {
    moveOn();
    if (house) goTo('/visit/new', { houseId: house.id });
    else await openUnlisted(text.trim(), () => setTyped(typed));
  };

  return {
    text,
    setText: setTyped,
    caption: problem && refusedText === text ? { text: problem, isWarning: true } : caption,
    address,
    houseId: house?.id,
    ifCallable,
    log,
    openForm,
  };
}
