const MONTHS_PER_YEAR = 12;

export function calculateMonthlyPrice(plan) {
  return plan.interval === 'year' ? plan.price / MONTHS_PER_YEAR : plan.price;
}

/** Returns a copy of `plans` with the lowest price per month first. */
export function sortPlans(plans) {
  return [...plans].sort(
    (first, second) => calculateMonthlyPrice(first) - calculateMonthlyPrice(second),
  );
}

/** Compares `plan` with the monthly plan in its currency. Rounds down, so it never overstates. */
export function calculateSavingsPercent(plan, plans) {
  const monthlyPlan = plans.find(
    ({ interval, currency }) => interval === 'month' && currency === plan.currency,
  );
  if (plan.interval !== 'year' || !monthlyPlan?.price) {
    return 0;
  }
  // Whole cents keep an exact 20% from rounding down to 19%.
  const fullCents = Math.round(monthlyPlan.price * MONTHS_PER_YEAR * 100);
  const savedCents = fullCents - Math.round(plan.price * 100);
  return Math.max(0, Math.floor((savedCents * 100) / fullCents));
}
