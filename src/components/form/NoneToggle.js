import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../constants/theme';
import { isBlank, isNone, NONE_TEXT } from '../../utils/text';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAppTheme } from '../useAppTheme';

/** Fills an empty input with "None", and empties it again. Hidden while there is other text. */
export function NoneToggle({ fieldLabel, text, onChangeText }) {
  const { foreground, background } = useAppTheme().tones.blue;
  const isChecked = isNone(text);

  if (!isChecked && !isBlank(text)) {
    return null;
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${NONE_TEXT} for ${fieldLabel}`}
      onPress={() => onChangeText(isChecked ? '' : NONE_TEXT)}
      style={styles.target}
    >
      <Row style={[styles.pill, { backgroundColor: background }]}>
        {isChecked ? (
          <Icon name="check" size={20} color={foreground} />
        ) : (
          <Text variant="label" tone="blue">
            {NONE_TEXT}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingRight: spacing.sm },
  pill: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
