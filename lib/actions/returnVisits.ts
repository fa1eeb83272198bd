import { parseISO } from 'date-fns/parseISO';

import { strictlyAfter, type Instant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action } from '@/lib/changes/changeSet';
import { coordinatesOf } from '@/lib/places/address';
import { callsOn } from '@/lib/places/order';
import { isPlaceholder } from '@/lib/places/otherCalls';
import type { FIELDS } from '@/lib/records/fields/table';
import { refuseIfAny, type FieldProblems } from '@/lib/records/limits';
import { erased } from '@/lib/records/privacy';
import { mustGet } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { ReturnVisit } from '@/lib/records/types';
import { diallable } from '@/lib/returnVisits/phoneNumber';
import { atTimeOf } from '@/lib/returnVisits/quickDates';
import { appointmentOf, isTurn, repeatOf, turnOnceEdited } from '@/lib/returnVisits/repeat';
import { studyOnceOff } from '@/lib/returnVisits/study';
import { newestWishes, WISH_NAMES } from '@/lib/returnVisits/wishes';

import { atResidence, residenceProblems, sharePinWithHouse, vacateHouse, type Residence } from './residence';
import { storedTexts, textProblems } from './texts';

export type ReturnVisitInput = Partial<
  Omit<
    Pick<ReturnVisit, keyof typeof FIELDS.returnVisits>,
    'houseId' | 'state' | 'closedAt' | 'clearedVisitAt' | 'repeatTurnAt' | 'notificationId'
  >
>;

/** What `before` already had is not held against them, since a file may have brought it. */
export function returnVisitProblems(
  input: ReturnVisitInput,
  where?: Residence,
  before?: ReturnVisit,
): FieldProblems {
  const { phone = '', repeatWeeks } = input;
  const isBadPhone = phone.trim() !== '' && phone !== before?.phone && !diallable(phone);
  const lacksStart = repeatWeeks && !before?.repeatWeeks && !input.nextVisitAt;
  return {
    ...textProblems('returnVisits', input),
    ...residenceProblems(where),
    ...(isBadPhone && { phone: 'Type one phone number, in digits' }),
    ...(lacksStart && { nextVisitAt: 'Choose the date that the repeat starts from' }),
  };
}

function checked(person: ReturnVisit, before?: ReturnVisit): ReturnVisit {
  refuseIfAny(returnVisitProblems(person, person.houseId, before));
  return {
    ...person,
    ...storedTexts('returnVisits', person),
    clearedVisitAt: person.nextVisitAt ? undefined : person.clearedVisitAt,
    repeatTurnAt: turnOnceEdited(person, before),
  };
}

/** Unless `input` names a pin, they get the house's. `firstCallId` is the visit at which they were met. */
export function addReturnVisit(where: Residence, input: ReturnVisitInput, firstCallId?: string): Action {
  return atResidence(where, (house) => (records, context) => {
    const firstCall = records.childrenOf('visits', house.id).find(({ id }) => id === firstCallId);
    const person = checked({
      id: context.newId(),
      houseId: house.id,
      personLabel: '',
      interests: '',
      requests: '',
      reminderOn: true,
      reminderLeadMin: settingsOf(records).defaultLeadMin,
      ...coordinatesOf(house),
      ...input,
      isStudy: input.isStudy || undefined,
      state: 'active',
      // Only a visit older than its person counts as working the street.
      createdAt: strictlyAfter(firstCall?.createdAt, context.now),
    });
    return chain(
      () => ({
        put: {
          returnVisits: [person],
          visits: firstCall ? [{ ...firstCall, returnVisitId: person.id }] : [],
        },
      }),
      sharePinWithHouse(person),
    )(records, context);
  });
}

export function editReturnVisit(id: string, input: ReturnVisitInput): Action {
  return (records, context) => {
    const before = mustGet(records, 'returnVisits', id);
    const edited = { ...before, ...input };
    edited.isStudy ||= studyOnceOff(records, before, context.now);
    // The form shows the newest wishes. One that came from a call, and is left as it was, stays the call's.
    const shown = newestWishes(records, before);
    const rewritten = WISH_NAMES.filter((name) => (input[name] ?? shown[name]) !== shown[name]);
    for (const name of WISH_NAMES) if (!rewritten.includes(name)) edited[name] = before[name];

    const after = checked(edited, before);
    return chain(
      () => ({ put: { returnVisits: [after] }, restated: { [id]: rewritten } }),
      sharePinWithHouse(after, before),
    )(records, context);
  };
}

/** Their calls go with them, and their pin becomes the new house's. */
export function moveReturnVisit(id: string, where: Residence): Action {
  return (records, context) => {
    const person = mustGet(records, 'returnVisits', id);
    if (where === undefined && isPlaceholder(mustGet(records, 'houses', person.houseId))) return {};
    const calls = callsOn(records, person);
    return atResidence(where, ({ id: houseId, lat, lng }) => {
      if (houseId === person.houseId) return () => ({});
      const put = {
        returnVisits: [{ ...person, houseId, lat, lng }],
        visits: calls.map((call) => ({ ...call, houseId })),
      };
      return chain(() => ({ put }), vacateHouse(person));
    })(records, context);
  };
}

function amend(id: string, change: (person: ReturnVisit, now: Instant) => Partial<ReturnVisit>): Action {
  return (records, { now }) => {
    const person = mustGet(records, 'returnVisits', id);
    return { put: { returnVisits: [{ ...person, ...change(person, now) }] } };
  };
}

/** A date off the repeat's turns moves that one visit, and the repeat keeps its weekday and time. */
function scheduled(person: ReturnVisit, nextVisitAt: Instant | undefined): ReturnVisit {
  const repeat = repeatOf(person);
  const repeatTurnAt = repeat && nextVisitAt && isTurn(repeat, nextVisitAt) ? nextVisitAt : repeat?.turn;
  return { ...person, nextVisitAt, repeatTurnAt, clearedVisitAt: undefined };
}

export function scheduleReturnVisit(id: string, nextVisitAt: Instant | undefined): Action {
  return amend(id, (person) => scheduled(person, nextVisitAt));
}

/** Each keeps their time of day. `day` is a local date such as "2027-01-14". */
export function moveToDay(ids: readonly string[], day: string): Action {
  return (records, { now }) => {
    const people = ids.map((id) => mustGet(records, 'returnVisits', id));
    const moved = people.map((person) =>
      scheduled(person, atTimeOf(parseISO(day), appointmentOf(person) ?? now)),
    );
    return { put: { returnVisits: moved } };
  };
}

/** What a call does to the person's date. It is held, to be kept, until they are scheduled again. */
export function clearDateForCall(id: string): Action {
  return amend(id, (person) => ({ nextVisitAt: undefined, clearedVisitAt: appointmentOf(person) }));
}

export function closeReturnVisit(id: string): Action {
  return amend(id, (_person, now) => ({ state: 'closed', closedAt: now }));
}

export function reopenReturnVisit(id: string): Action {
  return amend(id, () => ({ state: 'active', closedAt: undefined }));
}

/** The person's calls stay in the house's history, with or without their text. */
export function deleteReturnVisit(id: string, { eraseCallText = false } = {}): Action {
  return (records, context) => {
    const person = mustGet(records, 'returnVisits', id);
    const calls = eraseCallText ? callsOn(records, person) : [];
    const drafts = calls.flatMap((call) => records.childrenOf('drafts', call.id));
    return chain(
      () => ({
        put: { visits: calls.map((call) => erased('visits', call)) },
        remove: { returnVisits: [id], drafts: drafts.map((draft) => draft.id) },
      }),
      vacateHouse(person),
    )(records, context);
  };
}
