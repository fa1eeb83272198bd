import type { CSSProperties, ReactNode } from 'react';

import { loadSample } from '@/dev/samples/loadSample';
import { SAMPLES } from '@/dev/samples/shapes';
import { useReminderLog } from '@/dev/standIns/recordedReminders';
import { SWITCH_LABELS, usePanelIsOpen, useSwitches } from '@/dev/switches';
import { formatDateTime } from '@/lib/format/dates';

function flip(name: string, isOn: boolean): void {
  useSwitches.setState({ [name]: isOn });
  // On a phone, permissions change while the app is away, so act out its return.
  document.dispatchEvent(new Event('visibilitychange'));
}

/** A strip above the app, so that it covers no control while closed. */
export function Panel(): ReactNode {
  const isOpen = usePanelIsOpen();
  const switches: Record<string, boolean | undefined> = useSwitches();
  const { scheduled, calls } = useReminderLog();

  return (
    <aside aria-label="Stand-ins" style={STRIP}>
      <button aria-expanded={isOpen} onClick={() => usePanelIsOpen.setState(!isOpen)} style={TOGGLE}>
        Dev panel
      </button>
      {isOpen && (
        <div style={BODY}>
          <fieldset>
            <legend>Replace the records with a sample</legend>
            {Object.entries(SAMPLES).map(([name, shape]) => (
              <button key={name} onClick={() => loadSample(shape)}>
                {name}
              </button>
            ))}
          </fieldset>
          <fieldset>
            <legend>The phone</legend>
            {Object.entries(SWITCH_LABELS).map(([name, label]) => (
              <label key={name} style={{ display: 'block' }}>
                <input
                  type="checkbox"
                  checked={switches[name] ?? false}
                  onChange={({ target }) => flip(name, target.checked)}
                />{' '}
                {label}
              </label>
            ))}
          </fieldset>
          Scheduled reminders
          <ul aria-label="Scheduled reminders">
            {scheduled.map(({ id, at }) => (
              <li key={id}>{formatDateTime(at)}</li>
            ))}
          </ul>
          Reminder calls
          <ul aria-label="Reminder calls">
            {calls.map((call, index) => (
              <li key={index}>{call}</li>
            ))}
          </ul>
        </div>
      )}
    </aside>
  );
}

const STRIP: CSSProperties = {
  position: 'relative',
  zIndex: 1,
  color: 'white',
  background: '#2f2f38',
  font: '12px/20px sans-serif',
};
const TOGGLE: CSSProperties = {
  all: 'unset',
  display: 'block',
  width: '100%',
  textAlign: 'center',
  cursor: 'pointer',
};
const BODY: CSSProperties = {
  position: 'absolute',
  right: 0,
  maxWidth: 296,
  maxHeight: '70vh',
  overflow: 'auto',
  padding: 12,
  background: 'inherit',
};
