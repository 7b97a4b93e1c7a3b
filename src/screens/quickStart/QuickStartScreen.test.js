import { screen } from '@testing-library/react-native';

import { fillInputs } from '../../../dev/testing/guideActions';
import { pressControl } from '../../../dev/testing/interactions';
import { renderApp } from '../../../dev/testing/renderApp';

async function skipToStep(stepNumber) {
  await pressControl('Get started');
  for (let current = 1; current < stepNumber; current += 1) {
    await screen.findByText(`Step ${current} of 3`);
    await pressControl('Skip');
  }
  await screen.findByText(`Step ${stepNumber} of 3`);
}

const findComposer = () => screen.findByRole('button', { name: 'Create link' });

test('skipping every step ends in the composer', async () => {
  await renderApp();
  await skipToStep(3);

  await pressControl('Skip');

  expect(await findComposer()).toBeOnTheScreen();
});

test('an invalid phone keeps the step open', async () => {
  await renderApp();
  await skipToStep(1);

  await fillInputs({ 'Your phone': '555 01' });
  await pressControl('Continue');

  expect(await screen.findByText(/That looks short/)).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('the empty form after "Add another child" does not block continuing', async () => {
  await renderApp();
  await skipToStep(3);
  await fillInputs({ Name: 'Leo' });
  await pressControl('Add another child');
  await screen.findByText('In your guide: Leo');

  await pressControl('Continue to sharing');

  expect(await findComposer()).toBeOnTheScreen();
});
