import { isFinished, type Progress } from '@/lib/doors/progress';

import { formatCount } from './words';

/** "13 to do" or "Finished". */
export function leftToDo(progress: Progress): string {
  return isFinished(progress) ? 'Finished' : `${formatCount(progress.toDo)} to do`;
}
