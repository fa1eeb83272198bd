import { useEffect, type CSSProperties, type ReactNode } from 'react';

import { useSharedText } from '@/dev/standIns/browserFiles';
import { useOwnerPrompt } from '@/dev/standIns/browserLocks';
import { fireDueReminder, openReminder, useReminderLog } from '@/dev/standIns/recordedReminders';
import { REMINDER_TEXT } from '@/lib/services/reminders';

// What the phone itself would draw over the app.

export function ReminderBanner(): ReactNode {
  const fired = useReminderLog((log) => log.fired);
  useEffect(() => {
    const timer = setInterval(fireDueReminder, 1000);
    return () => clearInterval(timer);
  }, []);
  if (!fired) return null;

  return (
    <div role="status" style={SURFACE}>
      <strong>{REMINDER_TEXT.title}</strong>
      <p>{REMINDER_TEXT.body}</p>
      <button onClick={() => openReminder(fired)}>Open reminder</button>{' '}
      <button onClick={() => useReminderLog.setState({ fired: undefined })}>Dismiss reminder</button>
    </div>
  );
}

export function SharedTextDialog(): ReactNode {
  const text = useSharedText();
  if (text === null) return null;
  return (
    <div role="dialog" aria-label="Shared text" style={SURFACE}>
      <pre style={{ whiteSpace: 'pre-wrap' }}>{text}</pre>
      <button onClick={() => useSharedText.setState(null)}>Done</button>
    </div>
  );
}

export function OwnerPrompt(): ReactNode {
  const prompt = useOwnerPrompt();
  if (!prompt) return null;
  return (
    <div role="dialog" aria-label="Face, fingerprint or passcode" style={SURFACE}>
      <strong>{prompt.reason}</strong>
      <p>Here the phone asks for its owner’s face, fingerprint or passcode.</p>
      <button onClick={() => prompt.answer('recognised')}>Recognise me</button>{' '}
      <button onClick={() => prompt.answer('refused')}>Refuse me</button>
    </div>
  );
}

const SURFACE: CSSProperties = {
  position: 'fixed',
  inset: '28px 8px auto',
  maxHeight: '80vh',
  overflow: 'auto',
  padding: 12,
  borderRadius: 12,
  background: 'white',
  boxShadow: '0 4px 24px #0006',
  font: '14px sans-serif',
};
