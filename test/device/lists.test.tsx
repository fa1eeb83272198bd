import { FlashList } from '@shopify/flash-list';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecycledList } from '@/components/layout/RecycledList';

const TALLER = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 77 } } };

/** Shows three rows, and returns the means to change them and to report the last one's size. */
async function showRows(List: typeof RecycledList<string>) {
  const onCommitLayoutEffect = jest.fn();
  const list = (data: string[]) => (
    <List data={data} renderItem={({ item }) => <Text>{item}</Text>} {...{ onCommitLayoutEffect }} />
  );
  render(list(['Ash', 'Elm', 'Yew']));
  let cell = await screen.findByText('Yew');
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;
  return {
    onCommitLayoutEffect,
    shrink: () => screen.rerender(list(['Ash'])),
    reportSize: () => act(() => onLayout(TALLER)),
  };
}

// When this fails, the library has been mended and the wrapper's cell can go.
test('FlashList alone throws when a size arrives for a row that has gone', async () => {
  const { shrink, reportSize } = await showRows(FlashList);
  shrink();
  expect(reportSize).toThrow(/out of bounds/);
});

test('our list drops that size', async () => {
  const { shrink, reportSize } = await showRows(RecycledList);
  shrink();
  reportSize();
  expect(screen.getByText('Ash')).toBeOnTheScreen();
});

test('our list still lays out again when a row that remains changes size', async () => {
  const { onCommitLayoutEffect, reportSize } = await showRows(RecycledList);
  onCommitLayoutEffect.mockClear();
  reportSize();
  expect(onCommitLayoutEffect).toHaveBeenCalled();
});
