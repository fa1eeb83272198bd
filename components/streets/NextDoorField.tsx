import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { useTypography } from '@/components/ui/Text';
import { TextBox } from '@/components/ui/TextBox';
import { RADIUS } from '@/constants/theme';
import { stepped } from '@/lib/doors/nextDoor';
import { themedStyles } from '@/lib/theme/themedStyles';

/** Longer text is a name, and takes the room of the two steps. */
const LONGEST_NUMBER = 7;
const LONGEST_LARGE_NUMBER = 3;

interface NextDoorFieldProps {
  text: string;
  onChange: (text: string) => void;
  isAtFault: boolean;
}

export function NextDoorField({ text, onChange, isAtFault }: NextDoorFieldProps): ReactNode {
  const styles = useStyles();
  const size = text.length <= LONGEST_LARGE_NUMBER ? 'title' : 'body';
  const { fontFamily, fontSize } = useTypography({ size, weight: 'bold', isChrome: true });

  const step = (by: 1 | -1): ReactNode => {
    const next = stepped(text, by);
    return (
      text.length <= LONGEST_NUMBER && (
        <IconButton
          glyph={by > 0 ? 'add' : 'minus'}
          label={by > 0 ? 'Higher number' : 'Lower number'}
          disabled={next === undefined}
          onPress={() => onChange(next ?? text)}
        />
      )
    );
  };

  return (
    <Row style={[styles.frame, isAtFault && styles.atFault]}>
      {step(-1)}
      <TextBox
        aria-label="Next door"
        value={text}
        onChangeText={onChange}
        selectTextOnFocus
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        isChrome
        style={[styles.box, { fontFamily, fontSize }]}
      />
      {step(1)}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    gap: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  atFault: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  box: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    padding: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    textAlign: 'center',
  },
}));
