import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useLook } from '@/lib/theme/useLook';

import { useFieldStyles } from './Field';
import { useTypography } from './Text';

const PADDING_AND_BORDER = (SPACE.md + 1) * 2;
/** A phone's box grows with its text by itself. A browser's must be asked to. */
const GROWS = { textAlignVertical: 'top', fieldSizing: 'content' } as TextStyle;

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** How tall a box of several lines starts. */
  lines?: number;
  isAtFault?: boolean;
  isChrome?: boolean;
}

/** Never give it `maxLength`, which cuts pasted text without a word. */
export function TextBox({ lines = 2, isAtFault, isChrome, style, ...rest }: TextBoxProps): ReactNode {
  const { colors } = useLook();
  const styles = useFieldStyles();
  const { lineHeight = 0, ...typography } = useTypography({ isChrome });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      allowFontScaling={false}
      // Autofill services would otherwise be offered householders' addresses.
      autoComplete="off"
      keyboardAppearance={colors.isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.quiet}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      // On iOS a line height pushes a single line off centre.
      style={[
        styles.box,
        typography,
        rest.multiline && [GROWS, { lineHeight, minHeight: lines * lineHeight + PADDING_AND_BORDER }],
        isFocused && styles.focused,
        isAtFault && styles.atFault,
        style,
      ]}
      {...rest}
    />
  );
}
