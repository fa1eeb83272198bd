import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useOwnerCheck } from '@/hooks/lock/useOwnerCheck';
import { useAndroidBack } from '@/hooks/phone/useAndroidBack';

import { Cover } from './Cover';

/** Has the phone ask for its owner as soon as it shows. */
export function LockScreen(): ReactNode {
  const checkOwner = useOwnerCheck();
  const unlock = (): void => void checkOwner('Unlock Doorbook');
  const unlockAtOnce = useEffectEvent(unlock);
  useEffect(() => unlockAtOnce(), []);

  // Neither Back nor the keyboard may reach the screen beneath, even one that a link has just opened.
  useAndroidBack(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
    const watch = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => watch.remove();
  }, []);

  return (
    <Cover
      title="Doorbook is locked"
      message="Use your face, fingerprint or passcode, as you do for this phone."
    >
      <Button label="Unlock" isChrome onPress={unlock} />
    </Cover>
  );
}
