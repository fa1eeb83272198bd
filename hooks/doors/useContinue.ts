import { useIsSplit } from '@/hooks/layout/useIsSplit';
import { goTo } from '@/hooks/navigation/go';
import { useRecordsInView } from '@/hooks/records/useRecordsInView';
import { useRepository } from '@/hooks/records/useRepository';
import { gridOf } from '@/lib/doors/buildings';
import { streetProgress, type Progress } from '@/lib/doors/progress';
import { resumePoint, type ResumePoint } from '@/lib/doors/walkMemory';

interface Continuation extends ResumePoint {
  progress: Progress;
  open: () => void;
}

/** Where work stopped, if it has begun. */
export function useContinue(): Continuation | undefined {
  const { records } = useRepository();
  const isSplit = useIsSplit();
  const point = useRecordsInView(() => {
    const found = resumePoint(records);
    return found && { ...found, progress: streetProgress(records, found.street.id) };
  });
  if (!point) return undefined;

  const { territory, street, house } = point;
  const open = (): void => {
    const resumeAt = house?.id;
    if (isSplit) goTo('/territory/[id]', { id: territory.id, streetId: street.id, resumeAt });
    else goTo('/street/[id]', { id: street.id, resumeAt });
    // The street stays beneath the grid, since that is where the walk goes on.
    const grid = house && gridOf(records, house);
    if (grid) goTo('/street/[id]/building', { id: street.id, number: grid.number, resumeAt });
  };
  return { ...point, open };
}
