import { StyleSheet } from 'react-native';

import { Text } from '../../../components';
import { spacing } from '../../../constants/theme';
import { useGuide } from '../../../hooks/useGuide';
import { TextInputField } from './TextInputField';

/** An amount in the family's currency, whose code shows inside the input. */
export function MoneyField(props) {
  const { currency } = useGuide().data.profile;
  return (
    <TextInputField
      {...props}
      right={
        <Text variant="detail" style={styles.currency}>
          {currency}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  currency: { paddingRight: spacing.md },
});
