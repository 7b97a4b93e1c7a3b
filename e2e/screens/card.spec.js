import { logDemoEntries } from '../../dev/seed/seedDemoFamily';
import { captureScreen } from '../support/captureScreen';
import {
  enterPin,
  expect,
  fillLogSheet,
  getEntryList,
  getHeading,
  getUnsentList,
  logEntry,
  test,
  waitForOfflineCopy,
} from '../support/card';

test('card: PIN, wrong PIN and locked', async ({ createLink, openCard }) => {
  const page = await openCard((await createLink({ pin: '4821' })).url);
  await captureScreen(page, 'card-pin');
  await enterPin(page, '1111');
  await enterPin(page, '1111');
  await captureScreen(page, 'card-pin-wrong');
  for (const pin of ['1111', '1111', '1111']) await enterPin(page, pin);
  await captureScreen(page, 'card-locked');
});

test('card: neutral, error and inactive', async ({ createLink, openCard, server }) => {
  const link = await createLink();
  await captureScreen(await openCard(link.url, { userAgent: 'WhatsApp/2' }), 'card-neutral');
  await captureScreen(await openCard(`${link.url}/photos/missing`), 'card-error');
  await captureScreen(await openCard(`${server.url}/c/unknown`), 'card-inactive');
});

test('card: filled, and the emergency view', async ({ createLink, guide, openCard, parent }) => {
  const link = await createLink();
  await logDemoEntries(parent, guide, link);
  const page = await openCard(link.url);
  await waitForOfflineCopy(page);
  await captureScreen(page, 'card-filled');
  await page.getByText('WiFi password').click();
  await captureScreen(page, 'card-code-revealed');
  await page.getByRole('link', { name: 'Emergency', exact: true }).click();
  await captureScreen(page, 'card-emergency');
});

test('card: log sheet and dose warning', async ({ createLink, guide, openCard, parent }) => {
  const link = await createLink();
  await logDemoEntries(parent, guide, link);
  const page = await openCard(link.url);
  await fillLogSheet(page, { type: 'Nap', who: 'Ava', text: 'Out after one song' });
  await captureScreen(page, 'card-log');
  await page.getByRole('radio', { name: 'Medicine', exact: true }).check();
  await page.getByRole('radio', { name: 'ibuprofen' }).check();
  await captureScreen(page, 'card-log-early-dose');
  await page.getByRole('radio', { name: 'Incident', exact: true }).check();
  await captureScreen(page, 'card-log-incident');
});

test('card: notices and entries', async ({ createLink, guide, openCard, parent, server }) => {
  const link = await createLink({ durationHours: 4, note: 'Pizza is in the freezer.' });
  await logDemoEntries(parent, guide, link);
  const logPath = `/c/${link.token}/log`;
  const seen = await parent.post(logPath, { type: 'incident', text: 'Scraped a knee' });
  await parent.post(`/v1/entries/${seen.id}/acknowledge`);
  await parent.post(logPath, { type: 'incident', text: 'A rash on both arms' });
  const mistake = await parent.post(logPath, { type: 'diaper' });
  await parent.post(`/c/${link.token}/entries/${mistake.id}/retract`, {});
  await parent.post(`/v1/sessions/${link.liveSessionId}/entries`, { text: 'Home by ten.' });
  await parent.setSubscription('expired');
  await server.advanceClock(3.75 * 3600);
  const page = await openCard(link.url);
  await captureScreen(page, 'card-notices');
  await page.getByRole('link', { name: 'So far' }).click();
  await getEntryList(page).getByText('Take back').nth(1).click();
  await captureScreen(page, 'card-entries');
});

test('card: an empty guide, and very long content', async ({ openCard, parent }) => {
  await captureScreen(await openCard((await parent.post('/v1/share-links', {})).url), 'card-empty');
  const child = await parent.post('/v1/children', {
    name: 'Maximiliana-Alexandrina Wolfeschlegelsteinhausenbergerdorff',
    allergies: 'Peanuts, tree nuts, sesame, shellfish, penicillin and amoxicillin. '.repeat(3),
    bedtimeRoutine: `https://example.com/${'lullaby'.repeat(20)}`,
  });
  const sibling = await parent.post('/v1/children', { name: 'Оля' });
  const link = await parent.post('/v1/share-links', {
    childIds: [child.id, sibling.id],
    careAddress: '7 Orchard Lane, Apartment 14B, behind the community garden',
    careEpiPenLocation: 'Blue backpack',
  });
  await captureScreen(await openCard(link.url), 'card-long');
});

test('card: session ended', async ({ createLink, openCard, parent }) => {
  const link = await createLink({ durationHours: null });
  await parent.post(`/v1/sessions/${link.liveSessionId}/end`);
  await captureScreen(await openCard(`${link.url}/content`), 'card-ended');
});

test('card: no signal, unsent and undelivered', async ({ createLink, openCard, parent }) => {
  const link = await createLink();
  const page = await openCard(link.url);
  await waitForOfflineCopy(page);
  await page.context().setOffline(true);
  await logEntry(page, { type: 'Incident', who: 'Leo', text: 'Bumped his head' });
  await page.reload();
  await expect(getUnsentList(page)).toBeVisible();
  await captureScreen(page, 'card-no-signal');
  await parent.post(`/v1/share-links/${link.id}/revoke`);
  await page.context().setOffline(false);
  await expect(getHeading(page)).toHaveText('This link is no longer active.');
  await captureScreen(page, 'card-inactive-unsent');
});
