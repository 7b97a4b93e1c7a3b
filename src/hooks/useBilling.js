import { useMutation, useQuery } from '@tanstack/react-query';

import { useAuthentication } from '../context/AuthenticationContext';

export function usePlans() {
  const { billing } = useAuthentication().account;
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
}

/** Takes a plan id, and returns 'purchased', 'cancelled' or 'unconfirmed'. */
export function usePurchase() {
  const { billing, updateUser } = useAuthentication().account;
  return useMutation({
    async mutationFn(planId) {
      const outcome = await billing.purchase(planId);
      if (outcome === 'purchased') {
        await updateUser(billing.getEntitlement);
      }
      return outcome;
    },
  });
}

/** Returns whether the account is entitled. */
export function useRestorePurchase() {
  const { billing, updateUser } = useAuthentication().account;
  return useMutation({ mutationFn: async () => (await updateUser(billing.restore)).isEntitled });
}
