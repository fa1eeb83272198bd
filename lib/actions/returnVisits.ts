import type { Instant } from '@/lib/basics/instants';
import { chain } from '@/lib/changes/chain';
import type { Action, ActionContext, ChangeSet } from '@/lib/changes/changeSet';
import { coordinatesOf } from '@/lib/places/address';
import { callsOn } from '@/lib/places/order';
import { findPlace, OTHER_CALLS, type TypedAddress } from '@/lib/places/typedAddress';
import { blankTerritory } from '@/lib/records/blanks';
import { FIELDS } from '@/lib/records/fields/table';
import { asStored, refuseIfAny, textProblem, type FieldProblems } from '@/lib/records/limits';
import { erased } from '@/lib/records/privacy';
import { MissingRecordError, mustGet, type Records } from '@/lib/records/records';
import { settingsOf } from '@/lib/records/settings';
import type { House, ReturnVisit } from '@/lib/records/types';

import { newHouses } from './houses';
import { newStreet } from './streets';

export type ReturnVisitInput = Partial<
  Pick<
    ReturnVisit,
    | 'personLabel'
    | 'interests'
    | 'requests'
    | 'nextVisitAt'
    | 'reminderOn'
    | 'reminderLeadMin'
    | 'lat'
    | 'lng'
  >
>;

export function returnVisitProblems(input: ReturnVisitInput, where?: string | TypedAddress): FieldProblems {
  const address = typeof where === 'string' ? undefined : where;
  return {
    personLabel: textProblem(FIELDS.returnVisits.personLabel, input.personLabel ?? ''),
    street: address && textProblem(FIELDS.streets.name, address.street),
    number: address && textProblem(FIELDS.houses.number, address.number),
    unit: address && textProblem(FIELDS.houses.unit, address.unit ?? ''),
    interests: textProblem(FIELDS.returnVisits.interests, input.interests ?? ''),
    requests: textProblem(FIELDS.returnVisits.requests, input.requests ?? ''),
  };
}

/** The first pin chosen at a house becomes the house's too, and correcting that pin corrects both. */
function putWithPin(house: House, person: ReturnVisit, before?: ReturnVisit): ChangeSet {
  const { personLabel, interests, requests } = person;
  const trimmed = {
    personLabel: personLabel.trim(),
    interests: asStored(FIELDS.returnVisits.interests, interests),
    requests: asStored(FIELDS.returnVisits.requests, requests),
  };
  const followsPin = !coordinatesOf(house) || (house.lat === before?.lat && house.lng === before?.lng);
  return {
    put: {
      houses: [followsPin ? { ...house, ...coordinatesOf(person) } : house],
      returnVisits: [{ ...person, ...trimmed }],
    },
  };
}

function fileAddress(records: Records, address: TypedAddress, context: ActionContext): [House, ChangeSet] {
  const found = findPlace(records, address);
  if (address.territoryId && !found.territory) throw new MissingRecordError();
  const territory = found.territory ?? blankTerritory(context.newId(), OTHER_CALLS, context.now);
  const street = found.street ?? newStreet(records, territory.id, address.street, context);
  const house = found.house ?? (newHouses(records, street.id, [address], context)[0] as House);
  return [house, { put: { territories: [territory], streets: [street] } }];
}

/** `where` is a house's id or a typed address. `firstCallId` is the visit at which they were met. */
export function addReturnVisit(
  where: string | TypedAddress,
  input: ReturnVisitInput,
  firstCallId?: string,
): Action {
  return (records, context) => {
    refuseIfAny(returnVisitProblems(input, where));
    const [house, filing] =
      typeof where === 'string' ? [mustGet(records, 'houses', where)] : fileAddress(records, where, context);
    const person: ReturnVisit = {
      id: context.newId(),
      houseId: house.id,
      personLabel: '',
      interests: '',
      requests: '',
      reminderOn: true,
      reminderLeadMin: settingsOf(records).defaultLeadMin,
      ...input,
      state: 'active',
      createdAt: context.now,
    };
    const firstCall = firstCallId ? records.get('visits', firstCallId) : undefined;
    return chain(
      filing && (() => filing),
      () => putWithPin(house, person),
      firstCall?.houseId === house.id &&
        (() => ({ put: { visits: [{ ...firstCall, returnVisitId: person.id }] } })),
    )(records, context);
  };
}

export function editReturnVisit(id: string, input: ReturnVisitInput): Action {
  return (records) => {
    const before = mustGet(records, 'returnVisits', id);
    const after = { ...before, ...input };
    refuseIfAny(returnVisitProblems(after));
    return putWithPin(mustGet(records, 'houses', before.houseId), after, before);
  };
}

function amend(id: string, change: (now: Instant) => Partial<ReturnVisit>): Action {
  return (records, { now }) => ({
    put: { returnVisits: [{ ...mustGet(records, 'returnVisits', id), ...change(now) }] },
  });
}

export function scheduleReturnVisit(id: string, nextVisitAt: Instant | undefined): Action {
  return amend(id, () => ({ nextVisitAt }));
}

export function closeReturnVisit(id: string): Action {
  return amend(id, (now) => ({ state: 'closed', closedAt: now }));
}

export function reopenReturnVisit(id: string): Action {
  return amend(id, () => ({ state: 'active', closedAt: undefined }));
}

/** The person's calls stay in the house's history, with or without their text. */
export function deleteReturnVisit(id: string, { eraseCallText = false } = {}): Action {
  return (records) => {
    const calls = eraseCallText ? callsOn(records, mustGet(records, 'returnVisits', id)) : [];
    return {
      put: { visits: calls.map((call) => erased('visits', call)) },
      remove: {
        returnVisits: [id],
        drafts: calls.flatMap((call) => records.childrenOf('drafts', call.id)).map((draft) => draft.id),
      },
    };
  };
}
