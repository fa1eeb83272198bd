import { confirm } from '@/lib/stores/overlay.store';

/** For a door that is not listed yet, or for several. One listed house has `useFlagQuestions`. */
export function confirmDoNotCall(doors: string): Promise<boolean> {
  return confirm({
    title: `Mark ${doors} as do not call?`,
    message: 'The mark stays in every campaign until you clear it.',
    label: 'Mark do not call',
    destructive: true,
  });
}
