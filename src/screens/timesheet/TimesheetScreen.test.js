import { screen } from '@testing-library/react-native';

import { respondWith } from '../../../dev/testing/createTestApi';
import { pressControl } from '../../../dev/testing/interactions';
import { renderSharingApp, UNAVAILABLE_RESPONSE } from '../../../dev/testing/sharingScenario';

async function openTimesheet(handlers) {
  await renderSharingApp(undefined, { handlers });
  await pressControl('Sitters', 'tab');
  await pressControl(/^Maya/);
  await pressControl(/^Hours and pay/);
}

test('shows the weekly total and the unpaid amount', async () => {
  await openTimesheet();

  expect(await screen.findByText('$58.50 to pay')).toBeOnTheScreen();
  expect(screen.getByText('Week of Jan 4, 2027')).toBeOnTheScreen();
});

test('a paid mark that fails to save is removed again', async () => {
  await openTimesheet({ updateCareSession: () => UNAVAILABLE_RESPONSE });

  await pressControl(/^Paid/, 'checkbox');

  await screen.findByText('Try again in a moment.');
  expect(screen.getByRole('checkbox', { name: /^Paid/ })).not.toBeChecked();
});

test('a sitter without sessions has an empty state', async () => {
  await openTimesheet({ getTimesheet: respondWith({ weeks: [] }) });

  expect(await screen.findByText('No hours yet')).toBeOnTheScreen();
});
