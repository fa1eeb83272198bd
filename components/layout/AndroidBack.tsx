import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useAndroidBack } from '@/hooks/phone/useAndroidBack';

interface AndroidBackProps {
  onBack: () => void;
}

function Listener({ onBack }: AndroidBackProps): ReactNode {
  useAndroidBack(onBack);
  return null;
}

/** Takes Android's Back for a state within a screen, while that screen is the one in view. */
export function AndroidBack(props: AndroidBackProps): ReactNode {
  return useIsFocused() && <Listener {...props} />;
}
