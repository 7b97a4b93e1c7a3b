import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { fonts, sizes, spacing, typography } from '../constants/theme';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { useAppTheme } from './useAppTheme';

export function TextField({
  label,
  labelAccessory,
  error,
  hint,
  isSecret = false,
  right,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, error });

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} labelAccessory={labelAccessory} error={error} hint={hint}>
      <Row gap={0} style={boxStyle}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          keyboardAppearance={dark ? 'dark' : 'light'}
          secureTextEntry={isSecret && !isRevealed}
          {...(isSecret && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            style,
          ]}
        />
        {isSecret && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            aria-label={`${isRevealed ? 'Hide' : 'Show'} ${label}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {right}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The surrounding box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { textAlignVertical: 'top' },
});
