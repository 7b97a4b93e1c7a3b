import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice } from '../../components';
import { spacing } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { usePurchase } from '../../hooks/useBilling';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatMoney } from '../../utils/money';
import { calculateSavingsPercent, sortPlans } from '../../utils/plans';
import { PlanCard } from './PlanCard';

const OUTCOME_NOTICES = {
  cancelled: {
    tone: 'neutral',
    icon: 'info-outline',
    message: 'Purchase cancelled. You weren’t charged.',
  },
  unconfirmed: {
    tone: 'warning',
    icon: 'schedule',
    message: 'We haven’t seen a payment yet. If you paid, wait a moment and tap Restore.',
  },
};

function getPurchaseNotice({ error, data: outcome }) {
  if (error) {
    const title = 'We couldn’t start your subscription';
    return { tone: 'alert', icon: 'error-outline', title, message: error.message };
  }
  return OUTCOME_NOTICES[outcome];
}

export function PlanPicker({ plans, isCheckoutAvailable }) {
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState(null);

  const sortedPlans = sortPlans(plans);
  const selectedPlan = sortedPlans.find(({ id }) => id === selectedPlanId) ?? sortedPlans[0];
  const purchaseNotice = getPurchaseNotice(purchase);

  function selectPlan(planId) {
    haptics.select();
    setSelectedPlanId(planId);
  }

  if (!isCheckoutAvailable || !selectedPlan) {
    return (
      <Notice
        icon="storefront"
        title="Purchases are unavailable right now"
        message="Please check back later. If you already subscribe, tap Restore."
      />
    );
  }

  const price = formatMoney(selectedPlan.price, selectedPlan.currency);
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {sortedPlans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            savingsPercent={calculateSavingsPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            onSelect={() => selectPlan(plan.id)}
          />
        ))}
      </View>
      {purchaseNotice && <Notice isAlert {...purchaseNotice} />}
      <Button
        label={
          isOnline ? `Subscribe for ${price} a ${selectedPlan.interval}` : 'Connect to subscribe'
        }
        isDisabled={!isOnline}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(selectedPlan.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.md, paddingBottom: spacing.xs },
});
