import { useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useLook } from '@/lib/theme/useLook';

import { useFieldStyles } from './Field';
import { useTypography } from './Text';

interface TextBoxProps extends TextInputProps {
  isAtFault?: boolean;
  isChrome?: boolean;
}

/** Never give it `maxLength`, which cuts pasted text without a word. */
export function TextBox({ isAtFault, isChrome, style, ...rest }: TextBoxProps): ReactNode {
  const { colors } = useLook();
  const styles = useFieldStyles();
  const { lineHeight, ...typography } = useTypography({ isChrome });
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
        rest.multiline && { lineHeight },
        isFocused && styles.focused,
        isAtFault && styles.atFault,
        style,
      ]}
      {...rest}
    />
  );
}
