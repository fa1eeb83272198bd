import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { toInstant } from '@/lib/basics/instants';
import type { DateInputProps } from '@/lib/services/dateInput';

/** Android has no picker for both, so it asks for the date and then the time. */
function askOnAndroid({ value, mode, onChange }: DateInputProps): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: new Date(value),
    onValueChange: (_dateEvent, day) => {
      if (mode === 'date') return onChange(toInstant(day));
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_event, time) => onChange(toInstant(time)),
      });
    },
  });
}

export function NativeDateInput(props: DateInputProps): ReactNode {
  const { label, value, valueText, mode, dark, onChange, children } = props;
  const [showsWheels, setShowsWheels] = useState(false);

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return askOnAndroid(props);
    // The wheels report only turns, so what they show at first must count as chosen.
    if (!showsWheels) onChange(value);
    setShowsWheels(!showsWheels);
  };

  return (
    <View>
      <Pressable role="button" aria-label={label} aria-valuetext={valueText} onPress={open}>
        {children}
      </Pressable>
      {showsWheels && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant={dark ? 'dark' : 'light'}
          value={new Date(value)}
          onValueChange={(_event, date) => onChange(toInstant(date))}
        />
      )}
    </View>
  );
}
