import type { RecycledListRef } from './RecycledList';

/** Scrolls an item to the middle, unless all of it already shows. `covered` is how much of the foot a toast hides. */
export function bringIntoView<T>(list: RecycledListRef<T> | null, index: number, covered = 0): void {
  const layout = list?.getLayout(index);
  if (!list || !layout) return;
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
  const isInView = top >= 0 && top + layout.height <= list.getWindowSize().height - covered;
  if (!isInView) void list.scrollToIndex({ index, viewPosition: 0.5, animated: true });
}
