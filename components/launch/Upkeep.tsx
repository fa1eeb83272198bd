import { useTickingClock } from '@/hooks/clock/useClock';
import { useDraftUpkeep } from '@/hooks/launch/useDraftUpkeep';
import { useFileUpkeep } from '@/hooks/launch/useFileUpkeep';
import { useFinishOpening } from '@/hooks/launch/useFinishOpening';
import { useOpenedFiles } from '@/hooks/launch/useOpenedFiles';
import { useReminderUpkeep } from '@/hooks/launch/useReminderUpkeep';

/** The work that goes on behind every screen. It is a component so that its updates render nothing else. */
export function Upkeep(): null {
  useTickingClock();
  useReminderUpkeep();
  useFileUpkeep();
  useDraftUpkeep();
  useFinishOpening();
  useOpenedFiles();
  return null;
}
