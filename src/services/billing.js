import { openAuthSessionAsync } from 'expo-web-browser';

const POLL_INTERVAL_MS = 2000;
const POLL_COUNT = 8;

/**
 * The Billing interface, on the operator's checkout page. A store adapter has the same four
 * functions. `getEntitlement` and `restore` return the server's User; `purchase` returns
 * 'purchased', 'cancelled' or 'unconfirmed'.
 */
export function createBilling(api) {
  async function getPlans() {
    return (await api.get('/v1/billing/plans')).data;
  }

  async function getEntitlement() {
    return (await api.get('/v1/me')).data;
  }

  // The vendor reports a payment to the server alone, so a closed checkout page proves nothing.
  async function purchase(planId) {
    const { data: checkout } = await api.post('/v1/billing/checkout', { planId });
    // Unlike openBrowserAsync, this resolves only when the user returns, on Android too.
    await openAuthSessionAsync(checkout.url, null, { preferEphemeralSession: true });
    for (let pollIndex = 0; pollIndex < POLL_COUNT; pollIndex += 1) {
      if ((await getEntitlement()).isEntitled) {
        return 'purchased';
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return 'unconfirmed';
  }

  return { getPlans, purchase, restore: getEntitlement, getEntitlement };
}
