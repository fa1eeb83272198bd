import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useAndroidBack } from '@/hooks/phone/useAndroidBack';
import { useOverlayStore } from '@/lib/stores/overlay.store';

interface AndroidBackProps {
  onBack: () => void;
}

function Listener({ onBack }: AndroidBackProps): ReactNode {
  useAndroidBack(onBack);
  return null;
}

/** Takes Android's Back for a state within a screen, while that screen is the one in view. */
export function AndroidBack(props: AndroidBackProps): ReactNode {
  // The latest listener goes first, and turning the phone can add this one beneath an open sheet.
  const isCovered = useOverlayStore(({ sheet, dialog, progress }) => !!(sheet ?? dialog ?? progress));
  return useIsFocused() && !isCovered && <Listener {...props} />;
}
