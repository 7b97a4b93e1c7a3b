import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../constants/theme';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAppTheme } from './useAppTheme';

/** Looks like an input, and opens a picker or another editor when pressed. */
export function PickerField({
  label,
  labelAccessory,
  value,
  placeholder,
  detail,
  icon = 'chevron-right',
  error,
  hint,
  onPress,
  ...touchableProps
}) {
  const { colors } = useAppTheme();
  const boxStyle = useInputBoxStyle({ error });
  const displayedValue = value || placeholder;

  function handlePress() {
    // A text field behind the picker would keep the focus, and the keyboard half of the screen.
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} labelAccessory={labelAccessory} error={error} hint={hint}>
      <Touchable
        aria-label={[label, displayedValue, detail].filter(Boolean).join(', ')}
        {...touchableProps}
        onPress={handlePress}
        style={[boxStyle, styles.box]}
      >
        <View style={styles.texts}>
          <Text variant={detail ? 'strong' : 'body'} color={value ? 'text' : 'textSecondary'}>
            {displayedValue}
          </Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </View>
        <Icon name={icon} size={22} color={colors.textSecondary} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1 },
});
