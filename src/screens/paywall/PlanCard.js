import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, SelectionMark, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { formatMoney } from '../../utils/money';
import { calculateMonthlyPrice } from '../../utils/plans';

export function PlanCard({ plan, savingsPercent, isSelected, onSelect }) {
  const isYearly = plan.interval === 'year';
  const monthlyPrice = formatMoney(calculateMonthlyPrice(plan), plan.currency);

  return (
    <Card role="radio" aria-checked={isSelected} isSelected={isSelected} onPress={onSelect}>
      <Row gap={spacing.md}>
        <SelectionMark isChecked={isSelected} />
        <Row isWrapping style={styles.content}>
          <View style={styles.texts}>
            <Row isWrapping>
              <Text variant="strong">{isYearly ? 'Yearly' : 'Monthly'}</Text>
              {savingsPercent > 0 && <Badge tone="green" label={`Save ${savingsPercent}%`} />}
            </Row>
            <Text variant="detail">{isYearly ? `${monthlyPrice} a month` : 'Cancel any time'}</Text>
          </View>
          <Text variant="strong">{formatMoney(plan.price, plan.currency)}</Text>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
});
