import type { ReactNode } from 'react';

import { Toggle } from '@/components/ui/Toggle';

interface OnOffFieldProps {
  label: string;
  detail?: string;
  value: 'on' | 'off';
  onChange: (value: 'on' | 'off') => void;
}

/** A switch in a form, whose values are all text so that a draft can hold them. */
export function OnOffField({ label, detail, value, onChange }: OnOffFieldProps): ReactNode {
  return (
    <Toggle
      label={label}
      detail={detail}
      isOn={value === 'on'}
      onChange={(isOn) => onChange(isOn ? 'on' : 'off')}
    />
  );
}
