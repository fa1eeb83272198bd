import { useCallback, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonBar } from '@/components/layout/ButtonBar';
import { readable } from '@/components/layout/readable';
import { Screen } from '@/components/layout/Screen';
import { TopBar, type TopBarProps } from '@/components/layout/TopBar';
import type { ButtonProps } from '@/components/ui/Button';
import { RevealContext } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import type { FormControls } from '@/hooks/forms/useForm';
import { hideToast, useToastStore } from '@/lib/stores/toast.store';

import { DraftNotices } from './DraftNotices';

interface FormScreenProps extends Pick<TopBarProps, 'title' | 'subtitle' | 'action'> {
  form: FormControls;
  buttons: readonly ButtonProps[];
  children: ReactNode;
}

/** A form whose buttons ride on top of the keyboard, with the field in use kept above them. */
export function FormScreen({ form, buttons, children, ...topBar }: FormScreenProps): ReactNode {
  const { refusals, hasProblems } = form;
  const insets = useSafeAreaInsets();
  const barHeight = useToastStore(({ bar }) => bar?.height ?? 0);
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const lastRevealed = useRef(0);

  // An Undo left over from before could take away the record being typed into.
  useEffect(() => hideToast(), []);

  const revealFirst = useCallback(
    (field: View) => {
      if (lastRevealed.current === refusals || !content.current) return;
      lastRevealed.current = refusals;
      field.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - SPACE.lg }));
    },
    [refusals],
  );

  return (
    <Screen>
      <TopBar {...topBar} />
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={barHeight + SPACE.xl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={content} collapsable={false} style={[readable, styles.content]}>
          <DraftNotices form={form} />
          <RevealContext value={revealFirst}>{children}</RevealContext>
          {form.isDraftUnstored && (
            <Notice tone="warning" title="This text is kept only while Doorbook stays open" />
          )}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ButtonBar buttons={buttons}>
          {hasProblems && (
            <Text centered size="small" color="danger" isChrome>
              To save, fix what is marked above.
            </Text>
          )}
        </ButtonBar>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.lg, paddingVertical: SPACE.lg } });
