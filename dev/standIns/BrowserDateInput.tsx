import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { FONTS } from '@/constants/theme';
import { toInstant } from '@/lib/basics/instants';
import { localTime } from '@/lib/format/localTime';
import type { DateInputProps } from '@/lib/services/dateInput';

/** The browser's own field, laid unseen over the app's until it has the focus. */
export function BrowserDateInput({
  label,
  value,
  mode,
  dark,
  onChange,
  children,
}: DateInputProps): ReactNode {
  const [typed, setTyped] = useState<string>();
  const [day = '', time] = localTime(value).split(' ');
  const shown = mode === 'date' ? day : `${day}T${time}`;

  const type = (text: string): void => {
    setTyped(text);
    const date = new Date(mode === 'date' ? `${text}T${time}` : text);
    if (date.getFullYear() >= 1900 && date.getFullYear() < 3000) onChange(toInstant(date));
  };

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        aria-label={label}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={typed ?? shown}
        onFocus={() => {
          setTyped(shown);
          onChange(value);
        }}
        onBlur={() => setTyped(undefined)}
        onChange={({ target }) => type(target.value)}
        style={{ ...COVER, opacity: typed === undefined ? 0 : 1, colorScheme: dark ? 'dark' : 'light' }}
      />
    </View>
  );
}

const COVER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  padding: 12,
  border: 0,
  borderRadius: 12,
  font: `16px ${FONTS.regular}`,
};
