import { calculateSavingsPercent, sortPlans } from './plans';

const createPlan = (interval, price, currency = 'USD') => ({ interval, price, currency });

test.each([
  [29.99, 3.99, 37],
  [47.9, 4.99, 20],
  [96, 10, 20],
  [60, 5, 0],
  [70, 5, 0],
])('%p a year against %p a month saves %p percent', (yearlyPrice, monthlyPrice, expected) => {
  const plans = [createPlan('year', yearlyPrice), createPlan('month', monthlyPrice)];

  expect(calculateSavingsPercent(plans[0], plans)).toBe(expected);
});

test('a yearly plan saves nothing without a monthly plan in its currency', () => {
  const plans = [createPlan('year', 30), createPlan('month', 400, 'JPY')];

  expect(calculateSavingsPercent(plans[0], plans)).toBe(0);
});

test('the plan with the lowest price per month comes first', () => {
  const [firstPlan] = sortPlans([createPlan('month', 3.99), createPlan('year', 29.99)]);

  expect(firstPlan.interval).toBe('year');
});
