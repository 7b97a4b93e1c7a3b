import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { fillField, pressControl } from '../../../dev/testing/interactions';
import {
  createExample,
  createLiveLink,
  renderSharingApp,
  UNAVAILABLE_RESPONSE,
} from '../../../dev/testing/sharingScenario';

const ENDED_SESSION = { state: 'ended', endedAt: '2027-01-10T01:18:00Z' };

async function openLiveSession(...entryOverrides) {
  const app = await renderSharingApp(async (guide) => ({
    ...(await createLiveLink(guide)),
    entries: await Promise.all(entryOverrides.map((entry) => createExample('LogEntry', entry))),
  }));
  await pressControl('Activity', 'tab');
  await screen.findByText('Here since 5:03 PM');
  return app;
}

test('an account without sessions sees the empty state', async () => {
  await renderSharingApp();
  await pressControl('Activity', 'tab');

  expect(await screen.findByText('No sessions yet.')).toBeOnTheScreen();
});

test('a live session shows the allergy confirmation', async () => {
  await openLiveSession();

  expect(screen.getByText('Read Leo’s allergies at 5:03 PM')).toBeOnTheScreen();
});

test('a live session shows that an allergy has not reached the card', async () => {
  await renderSharingApp((guide) => createLiveLink(guide), {
    handlers: { updateChild: () => UNAVAILABLE_RESPONSE },
  });
  await pressControl(/^Children, /);
  await pressControl(/^Leo/);
  await fillField('Allergies', 'Peanuts, eggs');
  await pressControl('Save');
  await waitFor(() => expect(screen.queryAllByLabelText('Allergies').length).toBe(0));
  await pressControl('Back');

  await pressControl('Activity', 'tab');

  expect(await screen.findByText(/^Your changes to Leo are only on this phone/)).toBeOnTheScreen();
});

test('entries are listed newest first', async () => {
  await openLiveSession({ type: 'meal', occurredAt: '2027-01-09T22:50:00Z' }, { type: 'nap' });

  const titles = await screen.findAllByText(/^(Meal|Nap) · Leo$/);

  expect(titles.map((title) => title.props.children)).toEqual(['Nap · Leo', 'Meal · Leo']);
});

test('entries are marked as stale when only their poll fails', async () => {
  const { api } = await openLiveSession({ type: 'nap' });
  await screen.findByText('Nap · Leo');

  api.handlers.listLogEntries = () => UNAVAILABLE_RESPONSE;

  expect(await screen.findByText(/^Can’t get updates right now/)).toBeOnTheScreen();
  expect(screen.getByText('Nap · Leo')).toBeOnTheScreen();
});

test('a retracted entry is struck through', async () => {
  await openLiveSession({ retractedAt: '2027-01-09T23:40:00Z' });

  expect(await screen.findByText('Nap · Leo')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('an early dose shows its flag and the next time', async () => {
  const dose = await createExample('Dose', { author: 'sitter', flag: 'early' });
  await renderSharingApp(async (guide) => ({
    ...(await createLiveLink(guide)),
    entries: [await createExample('LogEntry', { type: 'medication', text: '', dose })],
    doseStatuses: [{ lastDose: dose, nextAllowedAt: '2027-01-10T05:15:00Z' }],
  }));
  await pressControl('Activity', 'tab');

  expect(await screen.findByText('5 mL · Next from tomorrow at 12:15 AM')).toBeOnTheScreen();
  expect(screen.getByText('Given early')).toBeOnTheScreen();
});

test('the sitter can be called', async () => {
  const { services } = await openLiveSession();

  await pressControl('Call Maya');

  expect(services.openUrl).toHaveBeenCalledWith('tel:2025550155');
});

test('a sent note joins the feed and clears the field', async () => {
  const { api } = await openLiveSession();
  const note = await createExample('LogEntry', { type: 'note', author: 'parent', text: 'Yogurt' });
  api.handlers.createParentNote = respondWith(note, 201);

  await fillField('Send Maya a note', 'Yogurt');
  await pressControl('Send note');

  expect(await screen.findByText('You')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByLabelText('Send Maya a note')).toHaveDisplayValue(''));
});

test('a failed note keeps its text', async () => {
  const { api } = await openLiveSession();
  api.handlers.createParentNote = () => UNAVAILABLE_RESPONSE;

  await fillField('Send Maya a note', 'Yogurt');
  await pressControl('Send note');

  expect(await screen.findByText('Not sent. Try again in a moment.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send Maya a note')).toHaveDisplayValue('Yogurt');
});

test('a note that is unsent when the session ends can be copied and discarded', async () => {
  const { services, state } = await openLiveSession();
  await fillField('Send Maya a note', 'Yogurt is in');

  state.liveSessions = [];

  await pressControl('Copy note');
  expect(services.copyText).toHaveBeenCalledWith('Yogurt is in');
  expect(screen.getByText('Yogurt is in')).toBeOnTheScreen();
  await pressControl('Discard note');
  expect(screen.queryAllByText('Yogurt is in')).toHaveLength(0);
});

test('a note of 501 characters names the limit', async () => {
  await openLiveSession();

  await fillField('Send Maya a note', '😀'.repeat(501));
  await pressControl('Send note');

  expect(await screen.findByText('Use at most 500 characters. This has 501.')).toBeOnTheScreen();
});

test('a session of 2,000 entries renders only a window of them', async () => {
  await openLiveSession(...Array.from({ length: 2000 }, () => ({})));

  await pressControl('See all 2,000 entries');
  await screen.findByText('Summary');

  expect(screen.getAllByText('Out after one song').length).toBeLessThan(200);
});

test('past sessions load one page at a time', async () => {
  const { api } = await renderSharingApp(async () => ({
    pastSessions: await Promise.all(
      Array.from({ length: 1000 }, () => createExample('CareSession', ENDED_SESSION)),
    ),
  }));
  await pressControl('Activity', 'tab');
  await screen.findByText('Past sessions');
  const list = screen.UNSAFE_getByType(FlatList);
  expect(list.props.data).toHaveLength(30);

  fireEvent(list, 'endReached');

  await waitFor(() => expect(list.props.data).toHaveLength(60));
  expect(api.handlers.listCareSessions.mock.lastCall[0].query.cursor).toBe('30');
});

describe('correcting the hours', () => {
  async function submitHours(hours, minutes) {
    const session = await createExample('CareSession', ENDED_SESSION);
    const handlers = { updateCareSession: respondWith(session) };
    await renderSharingApp(() => ({ pastSessions: [session] }), { handlers });
    await pressControl('Activity', 'tab');
    await pressControl(/Sat, Jan 9 · 3 h 15 min · 1 entry/);
    await pressControl('Correct the hours');
    await fillField('Hours', hours);
    await fillField('Minutes', minutes);
    await pressControl('Save');
    return handlers.updateCareSession;
  }

  test('sends whole minutes', async () => {
    const updateCareSession = await submitHours('4', '30');

    await waitFor(() => expect(updateCareSession).toHaveBeenCalled());
    expect(updateCareSession.mock.lastCall[0].body).toEqual({ correctedMinutes: 270 });
  });

  test('refuses 75 minutes', async () => {
    const updateCareSession = await submitHours('4', '75');

    expect(await screen.findByText('Use 0 to 59.')).toBeOnTheScreen();
    expect(updateCareSession).not.toHaveBeenCalled();
  });
});

describe('an incident', () => {
  async function renderWithIncident() {
    const incident = await createExample('LogEntry', { type: 'incident', isIncident: true });
    const app = await renderSharingApp(() => ({ incidents: [incident] }));
    await screen.findByText('Incident · Leo');
    return { ...app, incident };
  }

  test('stays on screen in another tab', async () => {
    await renderWithIncident();

    await pressControl('Settings', 'tab');

    expect(screen.getByText('Incident · Leo')).toBeOnTheScreen();
  });

  test('vibrates the phone once', async () => {
    const { services } = await renderWithIncident();

    expect(services.haptics.warn).toHaveBeenCalledTimes(1);
  });

  test('leaves once it is acknowledged', async () => {
    const { api, state, incident } = await renderWithIncident();
    api.handlers.acknowledgeIncident = () => {
      state.incidents = [];
      return { status: 200, body: incident };
    };

    await pressControl('View');
    await pressControl('Mark as seen');

    await waitFor(() => expect(screen.queryAllByText('Incident · Leo')).toHaveLength(0));
  });
});
