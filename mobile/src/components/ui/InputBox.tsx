import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { themedStyles, usePalette } from '@/design/theme';
import { corner, size, space, textStyles } from '@/design/tokens';

import { Row } from './Stack';

interface InputFrameProps {
  invalid?: boolean;
  focused?: boolean;
  children: ReactNode;
}

export function InputFrame({ invalid, focused, children }: InputFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
      {children}
    </Row>
  );
}

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({
  invalid,
  leading,
  trailing,
  style,
  ...input
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const colours = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <InputFrame invalid={invalid} focused={focused}>
      {leading}
      <TextInput
        placeholderTextColor={colours.muted}
        style={[styles.input, input.multiline && styles.multiline, style]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {trailing}
    </InputFrame>
  );
}

const { fontFamily, fontSize } = textStyles.prose;

const useStyles = themedStyles((colours) => ({
  frame: {
    gap: 0,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: corner.tile,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.primary, boxShadow: `0 0 0 1px ${colours.primary}` },
  invalid: { borderColor: colours.missing, boxShadow: `0 0 0 1px ${colours.missing}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    padding: space.md,
    color: colours.text,
    fontFamily,
    fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
