import type { ReactNode } from 'react';

import type { Instant } from '@/lib/basics/instants';

/** Wraps the look of a field, and opens the platform's own picker when it is pressed. */
export interface DateInputProps {
  label: string;
  /** Where the picker starts. */
  value: Instant;
  /** The value in words, for screen readers. */
  valueText: string;
  mode: 'date' | 'datetime';
  dark: boolean;
  onChange: (value: Instant) => void;
  children: ReactNode;
}
