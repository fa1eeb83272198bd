import { FlashList, useFlashListContext, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

export type RecycledListRef<T> = FlashListRef<T>;

type RecycledListProps<T> = Omit<FlashListProps<T>, 'CellRendererComponent' | 'overrideProps'> & {
  ref?: Ref<RecycledListRef<T>>;
};

/** FlashList otherwise opens two rows at a time, and lays the screen out again after each pair. */
const FILL_AT_ONCE = { initialDrawBatchSize: 8 };

/** A row's size can arrive after the list has shrunk past it, and FlashList then throws outside any boundary. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number; ref?: Ref<View> }): ReactNode {
  const list = useFlashListContext();
  const reportSize = (event: LayoutChangeEvent): void => {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  };
  return <View {...props} onLayout={reportSize} />;
}

/** Every long list of the app: FlashList, made safe to shrink. */
export function RecycledList<T>(props: RecycledListProps<T>): ReactNode {
  return <FlashList {...props} CellRendererComponent={Cell} overrideProps={FILL_AT_ONCE} />;
}
