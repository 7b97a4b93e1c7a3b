import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { createDeferredHandler, respondWith } from '../../../dev/testing/createTestApi';
import { leaveScreen, pressControl } from '../../../dev/testing/interactions';
import {
  createExample,
  renderSharingApp,
  UNAVAILABLE_RESPONSE,
} from '../../../dev/testing/sharingScenario';

/** Opens Medicines. With `lastDoseAuthor`, Leo had ibuprofen at 6:15 PM. */
async function openMedicines(lastDoseAuthor) {
  const dose = await createExample('Dose', { author: lastDoseAuthor });
  const handlers = { createDose: respondWith(dose, 201), retractDose: respondWith(dose) };
  const createDoseStatus = ([leo]) => ({
    childId: leo.id,
    medicineId: leo.medicines[0].id,
    lastDose: dose,
    doseCountLast24Hours: 1,
    nextAllowedAt: '2027-01-10T05:15:00Z',
    flagIfGivenNow: 'early',
  });
  const app = await renderSharingApp(
    (guide) => ({ doseStatuses: lastDoseAuthor ? [createDoseStatus(guide.children)] : [] }),
    { handlers },
  );
  await pressControl('Activity', 'tab');
  await pressControl('Medicines');
  return { ...app, ...handlers, dose };
}

async function openDoseForm() {
  const medicine = await screen.findByLabelText("Children's ibuprofen");
  await userEvent.press(within(medicine).getByRole('button', { name: 'Log a dose' }));
}

test('a dose can be backdated', async () => {
  const { createDose } = await openMedicines();
  await openDoseForm();
  await pressControl(/^When was it given/);
  await userEvent.paste(screen.getByDisplayValue(/^2027-01-09T/), '2027-01-09T16:30');
  await pressControl('Done');

  await pressControl('Log dose');

  await screen.findByText('Dose logged');
  expect(createDose.mock.lastCall[0].body.givenAt).toBe('2027-01-09T21:30:00.000Z');
});

test('an early dose gets a warning and can still be logged', async () => {
  const { createDose } = await openMedicines('sitter');
  await openDoseForm();
  expect(await screen.findByText('This is too close to the last dose')).toBeOnTheScreen();

  await pressControl('Log it anyway');

  await waitFor(() => expect(createDose).toHaveBeenCalledTimes(1));
});

test("the parent's own dose can be taken back", async () => {
  const { retractDose, dose } = await openMedicines('parent');

  await pressControl('Undo last dose');
  await pressControl('Take it back');

  await waitFor(() => expect(retractDose.mock.lastCall?.[0].params.id).toBe(dose.id));
});

test("a sitter's dose cannot be taken back", async () => {
  await openMedicines('sitter');

  await screen.findByText('Last dose 6:15 PM, by a sitter');

  expect(screen.queryByRole('button', { name: 'Undo last dose' })).toBeNull();
});

test('without a connection the form says that the last dose may be out of date', async () => {
  const { services } = await openMedicines();
  await openDoseForm();
  await screen.findByText('Just now');

  act(() => services.network.setIsOnline(false));

  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

test('a dose that fails after its form was left can be retried', async () => {
  const { api, createDose } = await openMedicines();
  const deferredHandler = createDeferredHandler();
  api.handlers.createDose = deferredHandler;
  await openDoseForm();
  await pressControl('Log dose');
  await leaveScreen('Just now');

  deferredHandler.respond(UNAVAILABLE_RESPONSE);
  api.handlers.createDose = createDose;
  await pressControl('Retry');

  expect(await screen.findByText('Dose logged')).toBeOnTheScreen();
});
