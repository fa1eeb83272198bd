import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Toggle } from '@/components/ui/Toggle';
import { useLockSetting } from '@/hooks/lock/useLockSetting';
import type { LockDelay } from '@/lib/locks/appLock';

const DELAYS: Record<`${LockDelay}`, string> = {
  0: 'At once',
  1: '1 min',
  5: '5 min',
  15: '15 min',
};

export function LockSetting(): ReactNode {
  const { delay, hasNoPasscode, turn, setDelay } = useLockSetting();
  const isOn = delay !== undefined;
  return (
    <>
      <Toggle
        glyph="lock"
        label="Lock Doorbook"
        detail="With this phone’s face, fingerprint or passcode"
        isOn={isOn}
        onChange={turn}
      />
      {isOn && hasNoPasscode && (
        <Notice
          tone="warning"
          title="This phone no longer has a passcode"
          message="Doorbook opens without asking until you set one in the phone’s settings."
        />
      )}
      {isOn && (
        <ChoiceField
          grow
          label="Lock after leaving the app"
          options={DELAYS}
          value={`${delay}`}
          onChange={(chosen) => setDelay(Number(chosen) as LockDelay)}
        />
      )}
    </>
  );
}
