import { screen, waitFor } from '@testing-library/react-native';

import { createDeferredHandler } from '../../../dev/testing/createTestApi';
import { fillField, leaveScreen, pressControl } from '../../../dev/testing/interactions';
import {
  createLiveLink,
  renderSharingApp,
  UNAVAILABLE_RESPONSE,
} from '../../../dev/testing/sharingScenario';

/** Returns a handler that applies `changes` to the only link and answers with it. */
function createLinkHandler(state, changes) {
  return jest.fn(() => {
    state.links = [{ ...state.links[0], ...changes }];
    return { status: 200, body: state.links[0] };
  });
}

async function openShareTab(linkOverrides) {
  const app = await renderSharingApp((guide) => createLiveLink(guide, linkOverrides));
  await pressControl('Share', 'tab');
  await screen.findByText('Maya’s link');
  return app;
}

test('a link shows its countdown and when it was opened', async () => {
  await openShareTab();

  expect(await screen.findByText('2 h 3 min left')).toBeOnTheScreen();
  expect(screen.getByText('Opened 5:02 PM')).toBeOnTheScreen();
});

test('a revoked link moves to the earlier links', async () => {
  const { api, state } = await openShareTab();
  api.handlers.revokeShareLink = createLinkHandler(state, { status: 'revoked' });

  await pressControl('Revoke');
  await pressControl('Revoke link');

  expect(await screen.findByText('No active links')).toBeOnTheScreen();
  expect(screen.getByText(/^Revoked/)).toBeOnTheScreen();
});

test('a failed revoke is shown, and the link stays active', async () => {
  const { api } = await openShareTab();
  api.handlers.revokeShareLink = () => UNAVAILABLE_RESPONSE;

  await pressControl('Revoke');
  await pressControl('Revoke link');

  expect(await screen.findByText('Try again in a moment.')).toBeOnTheScreen();
  expect(screen.queryByText('Earlier links', { includeHiddenElements: true })).toBeNull();
});

test('a locked link can be unlocked', async () => {
  const { api, state } = await openShareTab({
    lockedUntil: '2027-01-09T23:55:00Z',
    lockoutCount: 1,
  });
  api.handlers.unlockShareLink = createLinkHandler(state, { lockedUntil: null });
  await screen.findByText('Locked until 6:55 PM');

  await pressControl('Unlock');

  expect(await screen.findByText(/^Wrong PINs locked this link 1 time/)).toBeOnTheScreen();
});

test('changing the PIN sends only the PIN', async () => {
  const { api, state } = await openShareTab({ hasPin: true });
  api.handlers.updateShareLink = createLinkHandler(state);

  await pressControl('Change PIN');
  await fillField('New PIN', '0042');
  await pressControl('Save PIN');

  await screen.findByText('The PIN is now 0042');
  expect(api.handlers.updateShareLink.mock.lastCall[0].body).toEqual({ pin: '0042' });
});

test('"Running late" moves the return and the expiry in one request', async () => {
  const { api, state } = await openShareTab({ expectedReturn: '2027-01-10T01:00:00Z' });
  api.handlers.updateShareLink = createLinkHandler(state);

  await pressControl('Running late');
  await pressControl('1 h', 'radio');
  await pressControl('Update the card');

  await screen.findByText('The card shows your new time');
  expect(api.handlers.updateShareLink.mock.lastCall[0].body).toEqual({
    expectedReturn: '2027-01-10T02:00:00.000Z',
    expiresAt: '2027-01-10T04:00:00.000Z',
  });
});

test('editing a link keeps its PIN', async () => {
  const { api, state, guide } = await openShareTab({ hasPin: true });
  api.handlers.updateShareLink = createLinkHandler(state);

  await pressControl('Edit link');
  await pressControl('Biscuit', 'checkbox');
  await pressControl('Save changes');

  await screen.findByText('Link updated');
  expect(api.handlers.updateShareLink.mock.lastCall[0].body).toEqual({
    petIds: [guide.pets[0].id],
  });
});

test('an edit that fails after the composer was left is reported', async () => {
  const { api } = await openShareTab();
  api.handlers.updateShareLink = createDeferredHandler();
  await pressControl('Edit link');
  await pressControl('Leo', 'checkbox');
  await pressControl('Save changes');
  await leaveScreen('Who is being looked after?');

  api.handlers.updateShareLink.respond(UNAVAILABLE_RESPONSE);

  expect(await screen.findByText(/^The link isn’t saved yet/)).toBeOnTheScreen();
});

test('a link can be copied again', async () => {
  const { services, state } = await openShareTab();

  await pressControl('Send again');
  await pressControl('Copy link');

  expect(services.copyText).toHaveBeenCalledWith(state.links[0].url);
});

test('without a subscription a link can be revoked but not edited', async () => {
  const { api, state } = await renderSharingApp(async (guide, parent) => {
    await parent.setSubscription('expired');
    return createLiveLink(guide);
  });
  api.handlers.revokeShareLink = createLinkHandler(state, { status: 'revoked' });
  await pressControl(/links/i);
  await screen.findByRole('button', { name: 'End session' });
  expect(screen.queryByRole('button', { name: 'Edit link' })).toBeNull();

  await pressControl('Revoke');
  await pressControl('Revoke link');

  expect(await screen.findByText('No active links')).toBeOnTheScreen();
});

test('without a subscription a revoked link loses its reminder', async () => {
  const { api, services, state } = await renderSharingApp(async (guide, parent) => {
    await parent.setSubscription('expired');
    return createLiveLink(guide);
  });
  api.handlers.revokeShareLink = createLinkHandler(state, { status: 'revoked' });
  await pressControl(/^Your links/);

  await pressControl('Revoke');
  await pressControl('Revoke link');

  await waitFor(() => expect(services.reminders.replaceAll).toHaveBeenLastCalledWith([]));
});

describe('a child who is newer than an active link', () => {
  const title = 'Add Mia to your links?';

  function renderWithNewChild() {
    return renderSharingApp(async (guide, parent) => {
      const mia = await parent.post('/v1/children', { name: 'Mia' });
      const createdAt = new Date(Date.parse(mia.createdAt) - 1).toISOString();
      const childIds = guide.children.map(({ id }) => id);
      return {
        ...(await createLiveLink(guide, { createdAt, childIds, petIds: [guide.pets[0].id] })),
        mia,
      };
    });
  }

  test('is added to the link on request', async () => {
    const { api, state } = await renderWithNewChild();
    const expectedChildIds = [...state.links[0].childIds, state.mia.id];
    api.handlers.updateShareLink = createLinkHandler(state, { childIds: expectedChildIds });

    await pressControl('Add to link');

    await waitFor(() => expect(screen.queryByText(title)).toBeNull());
    expect(api.handlers.updateShareLink.mock.lastCall[0].body).toEqual({
      childIds: expectedChildIds,
    });
  });

  test('is not asked about again after "Not now" and a restart', async () => {
    const { restartApp } = await renderWithNewChild();
    await pressControl('Not now');

    restartApp();
    await pressControl('Share', 'tab');
    await screen.findByText('Maya’s link');

    expect(screen.queryByText(title)).toBeNull();
  });
});
