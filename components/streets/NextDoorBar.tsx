import type { ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { openAnsweredSheet } from '@/components/doors/AnsweredSheet';
import { DoorBar } from '@/components/doors/DoorBar';
import { DoorButtons } from '@/components/doors/DoorButtons';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNextDoor } from '@/hooks/doors/useNextDoor';
import { useStreetProgress } from '@/hooks/doors/useStreets';
import type { StreetWalk } from '@/hooks/doors/useStreetWalk';
import { shareVisited } from '@/lib/format/doorWords';
import type { Street } from '@/lib/records/types';

import { NextDoorField } from './NextDoorField';

const WARNING = { role: 'alert', weight: 'semibold', color: 'danger' } as const;

interface NextDoorBarProps {
  street: Street;
  walk: StreetWalk;
  width: number;
}

/** Adds a door and logs it with one tap. */
export function NextDoorBar({ street, walk, width }: NextDoorBarProps): ReactNode {
  const { text, setText, caption, address, houseId, ifCallable, log, openForm } = useNextDoor(street, walk);
  const progress = useStreetProgress(street.id);
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <DoorBar
        width={width}
        caption={
          <Row spread>
            <Text size="caption" color="secondary" isChrome {...(caption.isWarning && WARNING)}>
              {caption.text}
            </Text>
            {progress.houses > 0 && !caption.isWarning && (
              <Text size="caption" color="secondary" isChrome>
                {shareVisited(progress)}
              </Text>
            )}
          </Row>
        }
        door={<NextDoorField text={text} onChange={setText} isAtFault={caption.isWarning} />}
        buttons={(layout) => (
          <DoorButtons
            {...layout}
            door={text.trim()}
            isQuiet={caption.isWarning}
            onNotAtHome={() => ifCallable(() => log('not_at_home'))}
            onAnswered={() =>
              ifCallable(() => openAnsweredSheet(address, { houseId, onOutcome: log, onForm: openForm }))
            }
          />
        )}
      />
    </KeyboardStickyView>
  );
}
