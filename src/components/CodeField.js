import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';

import { sizes, spacing, typography } from '../constants/theme';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';
import { useAppTheme } from './useAppTheme';

/** A controlled input of `length` digits. Other characters, such as pasted spaces, are dropped. */
export function CodeField({
  label,
  labelAccessory,
  length = 6,
  value = '',
  onChange,
  error,
  hint,
  autoFocus = false,
  isOneTimeCode = false,
}) {
  const { colors } = useAppTheme();
  const cellStyle = useInputBoxStyle({ error });
  const otpInputRef = useRef(null);

  // OtpInput keeps its own copy of the text, from which it draws the cells.
  useEffect(() => {
    otpInputRef.current.setValue(value);
  }, [value, length]);

  return (
    <FieldFrame label={label} labelAccessory={labelAccessory} error={error} hint={hint}>
      <OtpInput
        ref={otpInputRef}
        numberOfDigits={length}
        autoFocus={autoFocus}
        focusColor={colors.accent}
        hideStick
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: 1.4 }}
        textInputProps={{
          'aria-label': label,
          value,
          style: styles.input,
          maxLength: undefined,
          onChangeText: (text) => onChange(text.replace(/\D/g, '').slice(0, length)),
          ...(!isOneTimeCode && { autoComplete: 'off', textContentType: 'none' }),
        }}
        theme={{
          containerStyle: styles.cells,
          pinCodeContainerStyle: { ...cellStyle, ...styles.cell },
          focusedPinCodeContainerStyle: styles.focusedCell,
          pinCodeTextStyle: { ...typography.heading, color: colors.text },
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // OtpInput sets an opacity of 0 on Android, where TalkBack skips a fully transparent view.
  input: Platform.select({ android: { opacity: 0.02, color: 'transparent' }, default: {} }),
  cells: { gap: spacing.sm },
  cell: { flex: 1, height: sizes.button },
  focusedCell: { borderWidth: 2 },
});
