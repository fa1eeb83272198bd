import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateInput } from '@/lib/device/NativeDateInput';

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
