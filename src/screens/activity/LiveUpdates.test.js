import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/interactions';
import {
  createExample,
  createLiveLink,
  renderSharingApp,
  SERVER_TIME,
} from '../../../dev/testing/sharingScenario';
import { IDLE_POLL_INTERVAL_MS, POLL_INTERVAL_MS } from '../../constants/sharing';

const NEW_ENTRY = { type: 'meal', text: 'Pasta', updatedAt: '2027-01-09T23:41:00.123Z' };

beforeEach(() => jest.useFakeTimers({ now: new Date(SERVER_TIME) }));
afterEach(() => jest.useRealTimers());

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const setIsForeground = (isForeground) => act(async () => focusManager.setFocused(isForeground));

async function openActivity() {
  const app = await renderSharingApp(async (guide) => ({
    ...(await createLiveLink(guide)),
    entries: [await createExample('LogEntry')],
  }));
  await pressControl('Activity', 'tab');
  await screen.findByText('Out after one song');
  return {
    ...app,
    getSocket: () => app.services.createWebSocket.mock.results.at(-1).value,
    addEntry: async () => app.state.entries.push(await createExample('LogEntry', NEW_ENTRY)),
  };
}

test('a poll adds a new entry to the earlier ones', async () => {
  const { addEntry } = await openActivity();
  await addEntry();

  await advanceTime(POLL_INTERVAL_MS + 1);

  expect(screen.getByText('Pasta')).toBeOnTheScreen();
  expect(screen.getByText('Out after one song')).toBeOnTheScreen();
});

test("a poll echoes the server's latest updatedAt", async () => {
  const { api, addEntry } = await openActivity();
  await addEntry();

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(api.handlers.listLogEntries.mock.lastCall[0].query.after).toBe(NEW_ENTRY.updatedAt);
});

test('a pushed hint shows an entry without waiting for a poll', async () => {
  const { state, addEntry, getSocket } = await openActivity();
  await addEntry();

  const hint = { topic: 'entries', sessionId: state.liveSessions[0].id };
  await act(async () => getSocket().onmessage({ data: JSON.stringify(hint) }));
  await advanceTime(1);

  expect(screen.getByText('Pasta')).toBeOnTheScreen();
});

test('a poll moves an ended session to the past sessions', async () => {
  const { state } = await openActivity();
  state.pastSessions = [{ ...state.liveSessions[0], state: 'ended', endedAt: SERVER_TIME }];
  state.liveSessions = [];

  await advanceTime(POLL_INTERVAL_MS);

  expect(await screen.findByText('Past sessions')).toBeOnTheScreen();
});

test('an unreachable server is reported above the last entries', async () => {
  const { api } = await openActivity();
  api.isReachable = false;

  await advanceTime(POLL_INTERVAL_MS);

  expect(await screen.findByText(/^Can’t get updates right now/)).toBeOnTheScreen();
  expect(screen.getByText('Out after one song')).toBeOnTheScreen();
});

test('an unreachable server is reported above the links', async () => {
  const { api } = await renderSharingApp((guide) => createLiveLink(guide));
  await pressControl('Share', 'tab');
  await screen.findByText('Maya’s link');

  api.isReachable = false;
  await advanceTime(2 * POLL_INTERVAL_MS);

  expect(await screen.findByText(/^Can’t get updates right now/)).toBeOnTheScreen();
});

test("a poll shows another phone's allergy without a hint", async () => {
  const { parent, guide } = await renderSharingApp();
  await pressControl(/^Children, /);
  await screen.findByText('Allergies: Peanuts, tree nuts');
  const [leo] = guide.children;

  await parent.put(`/v1/children/${leo.id}`, { ...leo, allergies: 'Sesame' });
  await advanceTime(IDLE_POLL_INTERVAL_MS);

  expect(await screen.findByText('Allergies: Sesame')).toBeOnTheScreen();
});

test('dose times from before a long pause are marked until a poll answers', async () => {
  const { api } = await openActivity();
  await pressControl('Medicines');
  await setIsForeground(false);
  await advanceTime(10 * IDLE_POLL_INTERVAL_MS);

  api.handlers.getLiveStatus = () => new Promise(() => {});
  await setIsForeground(true);

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
});

test('an offline cold start shows the cached entries and the Offline banner', async () => {
  const { api, services, restartApp } = await openActivity();
  // The cache is written at most once a second.
  await advanceTime(POLL_INTERVAL_MS);
  api.isReachable = false;
  await act(async () => services.network.setIsOnline(false));

  restartApp();
  await pressControl('Activity', 'tab');

  expect(await screen.findByText('Out after one song')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('the background stops the polls and closes the socket', async () => {
  const { api, getSocket } = await openActivity();
  await setIsForeground(false);
  api.handlers.listLogEntries.mockClear();
  api.handlers.getLiveStatus.mockClear();

  await advanceTime(20 * POLL_INTERVAL_MS);

  expect(api.handlers.listLogEntries).not.toHaveBeenCalled();
  expect(api.handlers.getLiveStatus).not.toHaveBeenCalled();
  expect(getSocket().close).toHaveBeenCalled();
});

test('returning to the foreground catches up and reconnects', async () => {
  const { addEntry, getSocket } = await openActivity();
  await setIsForeground(false);
  await addEntry();

  await setIsForeground(true);
  await advanceTime(1);

  expect(screen.getByText('Pasta')).toBeOnTheScreen();
  expect(getSocket().close).not.toHaveBeenCalled();
});

test('another tab does not poll entries', async () => {
  const { api } = await openActivity();
  await pressControl('Sitters', 'tab');
  api.handlers.listLogEntries.mockClear();

  await advanceTime(3 * POLL_INTERVAL_MS);

  expect(api.handlers.listLogEntries).not.toHaveBeenCalled();
});

describe('the expiry reminder', () => {
  async function getRemindersAfter(linkChanges) {
    const { services, state, getSocket } = await openActivity();
    state.links = [{ ...state.links[0], ...linkChanges }];
    await act(async () => getSocket().onmessage({ data: JSON.stringify({ topic: 'links' }) }));
    await advanceTime(1);
    return services.reminders.replaceAll.mock.lastCall[0];
  }

  test('is scheduled 30 minutes before the expiry', async () => {
    expect(await getRemindersAfter({})).toMatchObject([
      { title: 'Maya’s link ends in 30 minutes', date: new Date('2027-01-10T01:15:00Z') },
    ]);
  });

  test('moves when the link is extended', async () => {
    expect(await getRemindersAfter({ expiresAt: '2027-01-10T04:00:00Z' })).toMatchObject([
      { date: new Date('2027-01-10T03:30:00Z') },
    ]);
  });

  test('is cancelled when the link is revoked', async () => {
    expect(await getRemindersAfter({ status: 'revoked' })).toEqual([]);
  });
});
