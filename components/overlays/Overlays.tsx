import { useShallow } from 'zustand/react/shallow';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Stack';
import { useOverlayStore } from '@/lib/stores/overlay.store';
import { useProblemsStore } from '@/lib/stores/problems.store';
import { useLook } from '@/lib/theme/useLook';

import { ProgressDialog, QuestionDialog } from './Dialog';
import { ProblemBanner } from './ProblemBanner';
import { SheetFrame } from './SheetFrame';
import { TapShield, watchTap } from './TapShield';
import { ToastHost } from './ToastHost';

/** Draws sheets and dialogs as plain views, since iOS will not open one native modal while another closes. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useLook();
  const { sheet, dialog, progress } = useOverlayStore(useShallow(({ shieldAt, ...shown }) => shown));
  const problems = useProblemsStore((state) => state.problems);
  const hasBanner = problems.length > 0;
  const insets = useSafeAreaInsets();
  const insetsAboveBanner = useMemo(
    () => (hasBanner ? { ...insets, bottom: 0 } : insets),
    [hasBanner, insets],
  );
  const hasDialog = dialog !== undefined || progress !== undefined;
  return (
    <Column
      fill
      onStartShouldSetResponderCapture={watchTap}
      style={{ overflow: 'hidden', backgroundColor: colors.background }}
    >
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <SafeAreaInsetsContext value={insetsAboveBanner}>
        <Column fill>
          <Column fill collapsable={false} aria-hidden={hasDialog || sheet !== undefined}>
            {children}
            <ToastHost />
          </Column>
          {sheet && <SheetFrame key={sheet.title} sheet={sheet} isCovered={hasDialog} />}
          {dialog && <QuestionDialog question={dialog} onAnswer={dialog.answer} />}
          {progress && <ProgressDialog {...progress} />}
        </Column>
      </SafeAreaInsetsContext>
      {hasBanner && <ProblemBanner problems={problems} />}
      <TapShield />
    </Column>
  );
}
