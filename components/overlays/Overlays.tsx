import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Stack';
import { useOverlayStore } from '@/lib/stores/overlay.store';
import { useLook } from '@/lib/theme/useLook';

import { ProgressDialog, QuestionDialog } from './Dialog';
import { ProblemBanner } from './ProblemBanner';
import { SheetFrame } from './SheetFrame';
import { TapShield, watchTap } from './TapShield';
import { ToastHost } from './ToastHost';

/** Draws sheets and dialogs as plain views, since iOS will not open one native modal while another closes. */
export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useLook();
  const { sheet, dialog, progress, problems, shieldAt } = useOverlayStore();
  const hasDialog = dialog !== undefined || progress !== undefined;
  return (
    <Column
      fill
      onStartShouldSetResponderCapture={watchTap}
      style={{ overflow: 'hidden', backgroundColor: colors.background }}
    >
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <Column fill collapsable={false} aria-hidden={hasDialog || sheet !== undefined}>
        {children}
        <ToastHost />
      </Column>
      {sheet && <SheetFrame key={sheet.title} sheet={sheet} isCovered={hasDialog} />}
      {dialog && <QuestionDialog question={dialog} onAnswer={dialog.answer} />}
      {progress && <ProgressDialog {...progress} />}
      {problems.length > 0 && <ProblemBanner problems={problems} />}
      {shieldAt && <TapShield at={shieldAt} />}
    </Column>
  );
}
