import { act, screen } from '@testing-library/react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';
import { createBilling } from '../../services/billing';

function renderPaywall(options) {
  return renderApp({ subscriptionStatus: 'none', ...options });
}

test('the yearly plan is selected first and shows its savings', async () => {
  await renderPaywall();

  const selectedPlan = await screen.findByRole('radio', { checked: true });

  expect(selectedPlan).toHaveTextContent(/Yearly.*Save 33%/);
});

test('the button names the price of the selected plan', async () => {
  await renderPaywall();

  await pressControl(/Monthly/, 'radio');

  expect(screen.getByRole('button', { name: 'Subscribe for $4.99 a month' })).toBeOnTheScreen();
});

test('selecting a plan gives haptic feedback', async () => {
  const { services } = await renderPaywall();

  await pressControl(/Monthly/, 'radio');

  expect(services.haptics.select).toHaveBeenCalledTimes(1);
});

test.each([
  ['failure', 'We couldn’t start your subscription'],
  ['cancel', /Purchase cancelled/],
])('the outcome %p leaves the Paywall in place', async (billingOutcome, expectedNotice) => {
  await renderPaywall({ services: { billingOutcome } });

  await pressControl(/^Subscribe/);

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('Restore opens the app once the server has a subscription', async () => {
  const { parent } = await renderPaywall();
  await screen.findByRole('button', { name: /^Subscribe/ });
  await parent.setSubscription('active');

  await pressControl('Restore');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('Restore says when there is no subscription', async () => {
  await renderPaywall();

  await pressControl('Restore');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('subscribing needs a connection', async () => {
  const { services } = await renderPaywall();
  await screen.findByRole('button', { name: /^Subscribe/ });

  act(() => services.network.setIsOnline(false));

  expect(await screen.findByRole('button', { name: 'Connect to subscribe' })).toBeDisabled();
});

test('without a checkout the Paywall says that purchases are unavailable', async () => {
  await renderPaywall({
    services: { createBilling },
    handlers: { listPlans: respondWith({ items: [], isCheckoutAvailable: false }) },
  });

  expect(await screen.findByText('Purchases are unavailable right now')).toBeOnTheScreen();
});

test.each(['Your links', 'Export my data', 'Sign out', 'Delete account', 'Terms', 'Privacy'])(
  'a lapsed parent can reach %p',
  async (label) => {
    await renderPaywall({ subscriptionStatus: 'expired' });

    expect(await screen.findByRole('button', { name: new RegExp(`^${label}`) })).toBeEnabled();
  },
);
