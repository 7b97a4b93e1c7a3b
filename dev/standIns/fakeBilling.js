const PLANS = [
  { id: 'monthly', interval: 'month', price: 4.99, currency: 'USD' },
  { id: 'yearly', interval: 'year', price: 39.99, currency: 'USD' },
];

/** A Billing whose purchases end as `getOutcome()` says: 'success', 'failure' or 'cancel'. */
export function createFakeBilling(api, getOutcome) {
  async function getEntitlement() {
    return (await api.get('/v1/me')).data;
  }

  const purchaseByOutcome = {
    async success() {
      const { email } = await getEntitlement();
      await api.post('/dev/subscriptions', { email, status: 'active' });
      return 'purchased';
    },
    async failure() {
      throw new Error('The payment didn’t go through. You haven’t been charged.');
    },
    cancel: async () => 'cancelled',
  };

  return {
    getPlans: async () => ({ items: PLANS, isCheckoutAvailable: true }),
    purchase: () => purchaseByOutcome[getOutcome()](),
    restore: getEntitlement,
    getEntitlement,
  };
}
