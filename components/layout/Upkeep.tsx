import { useTickingClock } from '@/hooks/useClock';
import { useFileUpkeep } from '@/hooks/useFileUpkeep';
import { useReminderUpkeep } from '@/hooks/useReminderUpkeep';

/** The work that goes on behind every screen. It is a component so that its updates render nothing else. */
export function Upkeep(): null {
  useTickingClock();
  useReminderUpkeep();
  useFileUpkeep();
  return null;
}
