import { useRepository } from '@/hooks/records/useRepository';
import { useSave } from '@/hooks/records/useSave';
import { startCampaign } from '@/lib/actions/territories';
import { territoryProgress } from '@/lib/doors/progress';
import { counted, countedRecords } from '@/lib/format/words';
import { isBeingWorked } from '@/lib/places/otherCalls';
import { confirm, tell } from '@/lib/stores/overlay.store';

/** Starts a campaign for one territory or, with no id, for all that are not archived. It asks first. */
export function useNewCampaign(): (territoryId?: string) => Promise<void> {
  const { records } = useRepository();
  const save = useSave();

  return async (territoryId) => {
    const territories = records
      .list('territories')
      .filter((territory) => (territoryId ? territory.id === territoryId : isBeingWorked(territory)));
    const [first] = territories;
    if (!first)
      return tell('No territories in use', 'Create or restore a territory before starting a campaign.');

    const scope = territories.length === 1 ? first.name : countedRecords(territories.length, 'territories');
    const notAtHome = territories.reduce((sum, { id }) => sum + territoryProgress(records, id).notAtHome, 0);
    const agreed = await confirm({
      title: `Start a new campaign for ${scope}?`,
      message: `Progress starts again, which clears ${counted(notAtHome, 'not-at-home')}. Visits, return visits and do-not-calls are kept.`,
      label: 'Start campaign',
    });
    if (!agreed) return;
    await save(startCampaign(territories.map(({ id }) => id)), {
      subject: 'New campaign',
      done: 'New campaign started',
    });
  };
}
