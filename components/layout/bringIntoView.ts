import type { RecycledListRef } from './RecycledList';

/** Scrolls an item to the middle, unless all of it already shows. `covered` is how much of the foot a toast hides. */
export function bringIntoView<T>(list: RecycledListRef<T> | null, index: number, covered = 0): void {
  const layout = list?.getLayout(index);
  if (!list || !layout) return;
  const top = layout.y + list.getFirstItemOffset();
  const clearsToastAt = top + layout.height + covered - list.getWindowSize().height;
  const offset = list.getAbsoluteLastScrollOffset();
  if (offset <= top && offset >= clearsToastAt) return;

  // `scrollToIndex` goes no further than the last item, which would leave it under the toast.
  const isAtEnd = layout.y + layout.height + covered > list.getChildContainerDimensions().height;
  void list.scrollToIndex({ index, viewPosition: 0.5, animated: true }).then(() => {
    if (!isAtEnd) return;
    const end = list.getFirstItemOffset() + list.getChildContainerDimensions().height;
    list.scrollToOffset({ offset: end + covered - list.getWindowSize().height, animated: true });
  });
}
