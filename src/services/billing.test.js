import { openAuthSessionAsync } from 'expo-web-browser';

import { createBilling } from './billing';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.useFakeTimers();

const CHECKOUT_URL = 'https://pay.example.com/yearly';

/** Buys a plan from a server that grants the entitlement at poll number `entitledPollNumber`. */
async function purchasePlan(entitledPollNumber) {
  const api = {
    post: async () => ({ data: { url: CHECKOUT_URL } }),
    get: jest.fn(async () => ({
      data: { isEntitled: api.get.mock.calls.length >= entitledPollNumber },
    })),
  };
  const outcome = createBilling(api).purchase('yearly');
  await jest.runAllTimersAsync();
  return outcome;
}

test('a purchase opens the checkout page of the server', async () => {
  await purchasePlan(1);

  expect(openAuthSessionAsync.mock.lastCall[0]).toBe(CHECKOUT_URL);
});

test('a purchase waits for the server to grant the entitlement', async () => {
  expect(await purchasePlan(3)).toBe('purchased');
});

test('a checkout that grants nothing is unconfirmed', async () => {
  expect(await purchasePlan(Infinity)).toBe('unconfirmed');
});
