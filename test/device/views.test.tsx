import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { Platform } from 'react-native';

import { GoogleMapCanvas } from '@/lib/device/GoogleMapCanvas';
import { NativeDateInput } from '@/lib/device/NativeDateInput';

function showMap() {
  const pins = [
    { id: 'a', lat: 51, lng: 0, label: 'A', color: 'red' },
    { id: 'b', lat: 52, lng: 2, label: 'B', color: 'blue' },
  ];
  const handlers = { onPressPin: jest.fn(), onPressMap: jest.fn(), onTiles: jest.fn() };
  render(<GoogleMapCanvas pins={pins} frame={pins} blank={false} dark={false} {...handlers} />);
  return { map: screen.UNSAFE_getByType(MapView), ...handlers };
}

test('the map is Google’s, framed on its pins, without the directions toolbar', () => {
  expect(showMap().map.props).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
    initialRegion: { latitude: 51.5, longitude: 1, latitudeDelta: 1.8 },
  });
});

test('a press on a pin is not also a press on the map', () => {
  const { map, onPressPin, onPressMap } = showMap();
  const coordinate = { latitude: 1, longitude: 2 };
  fireEvent.press(screen.UNSAFE_getAllByType(Marker)[1]);
  fireEvent.press(map, { nativeEvent: { action: 'marker-press', coordinate } });
  fireEvent.press(map, { nativeEvent: { coordinate } });
  expect([onPressPin.mock.calls, onPressMap.mock.calls]).toEqual([[['b']], [[{ lat: 1, lng: 2 }]]]);
});

test('on Android, a map that never loads counts as having no tiles until it does', () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  const { map, onTiles } = showMap();
  act(() => jest.advanceTimersByTime(10_000));
  fireEvent(map, 'mapLoaded');
  expect(onTiles.mock.calls).toEqual([[false], [true]]);
});

const [START, DAY, CHOSEN] = [
  '2027-01-07T10:00:00.000Z',
  '2027-01-09T10:00:00.000Z',
  '2027-01-09T15:30:00.000Z',
];

function pressDateField(system: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  const onChange = jest.fn();
  render(
    <NativeDateInput
      label="Next visit"
      value={START}
      valueText="Today"
      mode="datetime"
      dark={false}
      onChange={onChange}
    >
      {null}
    </NativeDateInput>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Next visit' }));
  return onChange;
}

test('Android asks for the date and then the time, and changes nothing until both are given', () => {
  const onChange = pressDateField('android');
  const { calls } = (DateTimePickerAndroid.open as jest.Mock).mock;
  calls[0][0].onValueChange({}, new Date(DAY));
  expect(calls).toMatchObject([[{ mode: 'date' }], [{ mode: 'time', value: new Date(DAY) }]]);
  calls[1][0].onValueChange({}, new Date(CHOSEN));
  expect(onChange.mock.calls).toEqual([[CHOSEN]]);
});

test('iOS takes the wheels’ first reading, and then each turn', () => {
  const onChange = pressDateField('ios');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(CHOSEN));
  expect(onChange.mock.calls).toEqual([[START], [CHOSEN]]);
});
