import * as fc from 'fast-check';

import { clearDoNotCall, setDoNotCall } from '@/lib/actions/doNotCall';
import { addHouses } from '@/lib/actions/houses';
import { addReturnVisit, closeReturnVisit, reopenReturnVisit } from '@/lib/actions/returnVisits';
import { addStreet } from '@/lib/actions/streets';
import { startCampaign } from '@/lib/actions/territories';
import { deleteVisit, editVisit, logVisit } from '@/lib/actions/visits';
import { toInstant } from '@/lib/basics/instants';
import type { Action } from '@/lib/changes/changeSet';
import { streetProgress, territoryProgress, type Progress } from '@/lib/doors/progress';
import { houseSummary } from '@/lib/doors/status';
import { OUTCOMES, type Outcome } from '@/lib/records/types';
import { addedIds } from '@/lib/storage/repository';
import { runs } from '@/test/support/histories';
import { MemoryStore } from '@/test/support/MemoryStore';
import { openReady, saveAdding, setUpStreet } from '@/test/support/repository';

// The rules again, as plainly as they can be put, with no index, cache or stamp.

interface ModelHouse {
  id: string;
  flagged: boolean;
  people: { id: string; active: boolean }[];
  /** In order of entry. */
  visits: { id: string; at: number; outcome: Outcome; isCall: boolean }[];
}
interface Model {
  campaign: number;
  houses: ModelHouse[];
}

function expectedFor(house: ModelHouse, campaign: number) {
  const byTime = [...house.visits].sort((a, b) => a.at - b.at);
  const current = byTime.filter(({ at }) => at >= campaign);
  let status = current.at(-1)?.outcome === 'not_at_home' ? 'not_at_home' : 'contacted';
  if (current.length === 0) status = 'unvisited';
  if (house.people.some(({ active }) => active)) status = 'return_visit';
  if (house.flagged) status = 'do_not_call';
  return {
    status,
    notAtHomeCount: current.filter(({ outcome }) => outcome === 'not_at_home').length,
    lastVisitAt: byTime.map(({ at }) => new Date(at).toISOString()).at(-1),
    visitedInCampaign: current.length > 0,
  };
}

function expectProgress({ lastWorked, ...counts }: Progress, houses: ModelHouse[], campaign: number) {
  const all = houses.map((house) => expectedFor(house, campaign));
  const worked = houses.flatMap(({ visits }) => visits).filter(({ isCall }) => !isCall);
  expect({ ...counts, lastWorked: lastWorked ? Date.parse(lastWorked.at) : -Infinity }).toEqual({
    houses: houses.length,
    visited: all.filter(({ visitedInCampaign }) => visitedInCampaign).length,
    notAtHome: all.filter(({ status }) => status === 'not_at_home').length,
    answered: all.filter(
      ({ status, visitedInCampaign }) =>
        status === 'contacted' || (status === 'return_visit' && visitedInCampaign),
    ).length,
    unvisited: all.filter(
      ({ status, visitedInCampaign }) =>
        status === 'unvisited' || (status === 'return_visit' && !visitedInCampaign),
    ).length,
    doNotCall: houses.filter(({ flagged }) => flagged).length,
    toDo: all.filter(({ status }) => status === 'not_at_home' || status === 'unvisited').length,
    lastWorked: Math.max(...worked.map(({ at }) => at)),
  });
}

const anyStep = fc.noBias(
  fc.record({
    kind: fc.constantFrom(
      'log',
      'log',
      'log',
      'call',
      'edit',
      'backDate',
      'delete',
      'undo',
      'undo',
      'flag',
      'open',
      'toggle',
      'reset',
      'reopen',
    ),
    houseIndex: fc.nat(3),
    pick: fc.nat(99),
    outcome: fc.constantFrom<Outcome>('not_at_home', 'not_at_home', ...OUTCOMES),
    // Few and coarse, so that visits often share an instant with each other or with a reset.
    hoursAgo: fc.nat(6),
    clearFlag: fc.boolean(),
  }),
);

test('after every step of a random history, each status, count and total equals the model’s', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 60, size: 'max' }), async (steps) => {
      let now = Date.UTC(2027, 0, 7);
      const store = new MemoryStore();
      let repository = await openReady(store, { clock: () => now });
      const { territoryId, streetId, houseIds } = await setUpStreet(repository);
      const [laneId] = await saveAdding(repository, 'streets', addStreet(territoryId, 'Lane'));
      houseIds.push(...(await saveAdding(repository, 'houses', addHouses(laneId, [{ number: '1' }]))));

      let model: Model = {
        campaign: 0,
        houses: houseIds.map((id) => ({ id, flagged: false, people: [], visits: [] })),
      };
      const undos: [Action, Model][] = [];
      const save = async (action: Action) => {
        const receipt = repository.save(action);
        undos.push([receipt.undo, structuredClone(model)]);
        await receipt.stored;
        return [...addedIds(receipt, 'visits'), ...addedIds(receipt, 'returnVisits')][0];
      };

      for (const { kind, houseIndex, pick, outcome, hoursAgo, clearFlag } of steps) {
        now += (pick % 2) * 3_600_000;
        const at = now - hoursAgo * 3_600_000;
        const house = model.houses[houseIndex];
        const visit = house.visits[pick % house.visits.length];
        const person = house.people[pick % house.people.length];

        if (kind === 'log' || kind === 'call') {
          const returnVisitId = kind === 'call' ? person?.id : undefined;
          const id = await save(logVisit(house.id, { outcome, at: toInstant(at), returnVisitId }));
          house.visits.push({ id, at, outcome, isCall: !!returnVisitId });
          house.flagged ||= outcome === 'do_not_call';
        } else if (kind === 'edit' && visit) {
          await save(editVisit(visit.id, { outcome }, { clearFlag }));
          if (outcome === 'do_not_call') house.flagged ||= visit.outcome !== outcome;
          else house.flagged &&= !clearFlag;
          visit.outcome = outcome;
        } else if (kind === 'backDate' && visit) {
          await save(editVisit(visit.id, { at: toInstant(at) }));
          visit.at = at;
        } else if (kind === 'delete' && visit) {
          await save(deleteVisit(visit.id, { clearFlag }));
          house.visits = house.visits.filter((other) => other !== visit);
          house.flagged &&= !clearFlag;
        } else if (kind === 'flag') {
          await save(clearFlag ? clearDoNotCall(house.id) : setDoNotCall(house.id));
          house.flagged = !clearFlag;
        } else if (kind === 'open' && !person) {
          house.people.push({
            id: await save(addReturnVisit(house.id, { personLabel: 'Someone' })),
            active: true,
          });
        } else if ((kind === 'toggle' || kind === 'open') && person) {
          await save(person.active ? closeReturnVisit(person.id) : reopenReturnVisit(person.id));
          person.active = !person.active;
        } else if (kind === 'reset') {
          await save(startCampaign([territoryId]));
          model.campaign = now;
        } else if (kind === 'undo' && undos.length > 0) {
          const [undo, earlier] = undos.pop()!;
          await repository.save(undo).stored;
          model = earlier;
        } else if (kind === 'reopen') {
          repository = await openReady(store, { clock: () => now });
        }

        const { records } = repository;
        for (const each of model.houses)
          expect(houseSummary(records, each.id)).toMatchObject(expectedFor(each, model.campaign));
        expectProgress(streetProgress(records, streetId), model.houses.slice(0, 3), model.campaign);
        expectProgress(streetProgress(records, laneId), model.houses.slice(3), model.campaign);
        expectProgress(territoryProgress(records, territoryId), model.houses, model.campaign);
      }
    }),
    runs(100),
  ));
