import type { Residence } from '@/lib/actions/residence';
import type { ReturnVisitInput } from '@/lib/actions/returnVisits';
import { typedTexts, type TextsOf } from '@/lib/actions/texts';
import { placeOf } from '@/lib/places/address';
import { isOtherCalls, isPlaceholder } from '@/lib/places/otherCalls';
import { fileAddressUnder } from '@/lib/places/typedAddress';
import type { Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { Coordinates, House, LeadMinutes, ReturnVisit } from '@/lib/records/types';
import type { ReminderChoice } from '@/lib/reminders/wanted';
import type { RepeatWeeks } from '@/lib/returnVisits/repeat';
import { newestWishes } from '@/lib/returnVisits/wishes';

// A return visit as its form holds it, and back.

/** The person to edit, or the house of a new one. With neither, the address is typed or left out. */
export interface ReturnVisitTarget {
  person?: ReturnVisit;
  house?: House;
}

const BLANK_ADDRESS = { street: '', number: '', unit: '', filedUnder: '' };
type AddressValues = typeof BLANK_ADDRESS;
type PinValues = Record<keyof Coordinates, string>;

export interface ReturnVisitValues extends Required<TextsOf<'returnVisits'>>, AddressValues, PinValues {
  nextVisitAt: string;
  repeat: `${RepeatWeeks | 0}`;
  reminder: 'on' | 'off';
  lead: `${LeadMinutes}`;
  study: 'on' | 'off';
  /** The house whose pin the user has turned down. */
  unpinnedAt: string;
}

export function pinValues({ lat, lng }: Partial<Coordinates> = {}): PinValues {
  return { lat: String(lat ?? ''), lng: String(lng ?? '') };
}

function addressValues(records: Records, houseId: string): AddressValues {
  const { house, street, territory } = placeOf(records, houseId);
  if (isPlaceholder(house)) return BLANK_ADDRESS;
  const filedUnder = isOtherCalls(territory) ? '' : territory.id;
  return { street: street.name, number: house.number, unit: house.unit ?? '', filedUnder };
}

export function initialValues(records: Records, { person, house }: ReturnVisitTarget): ReturnVisitValues {
  return {
    ...typedTexts('returnVisits', person && { ...person, ...newestWishes(records, person) }),
    ...(person ? addressValues(records, person.houseId) : BLANK_ADDRESS),
    ...pinValues(person ?? house),
    nextVisitAt: person?.nextVisitAt ?? '',
    repeat: `${person?.repeatWeeks ?? 0}`,
    reminder: person?.reminderOn === false ? 'off' : 'on',
    lead: `${person?.reminderLeadMin ?? settingsOf(records).defaultLeadMin}`,
    study: person?.isStudy ? 'on' : 'off',
    unpinnedAt: '',
  };
}

/** An address left as it was means `houseId`, even where another house has the same address. */
export function residenceIn(
  records: Records,
  values: AddressValues,
  initial: AddressValues,
  houseId: string | undefined,
): Residence {
  const names = Object.keys(BLANK_ADDRESS) as (keyof AddressValues)[];
  if (names.every((name) => values[name] === initial[name])) return houseId;
  const { street, number, unit, filedUnder } = values;
  return (street + number + unit).trim()
    ? fileAddressUnder(records, { street, number, unit }, filedUnder)
    : undefined;
}

export function toInput(values: ReturnVisitValues): ReturnVisitInput & ReminderChoice {
  const { nextVisitAt, repeat, reminder, lead, study, lat, lng } = values;
  return {
    ...typedTexts('returnVisits', values),
    nextVisitAt: nextVisitAt || undefined,
    repeatWeeks: (Number(repeat) as RepeatWeeks | 0) || undefined,
    reminderOn: reminder === 'on',
    reminderLeadMin: Number(lead) as LeadMinutes,
    isStudy: study === 'on',
    lat: lat ? Number(lat) : undefined,
    lng: lng ? Number(lng) : undefined,
  };
}
