import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonBar } from '@/components/layout/ButtonBar';
import { Screen } from '@/components/layout/Screen';
import { TopBar, type TopBarProps } from '@/components/layout/TopBar';
import type { ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { FormControls } from '@/hooks/forms/useForm';
import { useProblemsStore } from '@/lib/stores/problems.store';
import { hideToast } from '@/lib/stores/toast.store';

import { DraftNotices } from './DraftNotices';
import { FormScroller } from './FormScroller';

interface FormScreenProps extends Pick<TopBarProps, 'title' | 'subtitle' | 'action'> {
  /** Left out for what must never be kept as a draft. */
  form?: FormControls;
  buttons: readonly ButtonProps[];
  children: ReactNode;
}

/** A form whose buttons ride on top of the keyboard, with the field in use kept above them. */
export function FormScreen({ form, buttons, children, ...topBar }: FormScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [barHeight, setBarHeight] = useState(0);
  const bannerHeight = useProblemsStore((state) => (state.problems.length > 0 ? state.bannerHeight : 0));

  // An Undo left over from before could take away the record being typed into.
  useEffect(() => hideToast(), []);

  return (
    <Screen>
      <TopBar {...topBar} />
      <FormScroller barsHeight={barHeight + bannerHeight} refusals={form?.refusals ?? 0}>
        {form && <DraftNotices form={form} />}
        {children}
      </FormScroller>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setBarHeight(nativeEvent.layout.height)}
      >
        <ButtonBar buttons={buttons}>
          {form?.isDraftUnstored && (
            <Text role="status" centered size="caption" weight="semibold" tone="warning" isChrome>
              This text is kept only while Doorbook stays open
            </Text>
          )}
          {form?.hasProblems && (
            <Text centered size="small" color="danger" isChrome>
              To save, fix what is marked above.
            </Text>
          )}
        </ButtonBar>
      </KeyboardStickyView>
    </Screen>
  );
}
