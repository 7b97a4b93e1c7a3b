import { screen } from '@testing-library/react-native';

import { fillInputs, pressButton } from '../../../dev/testing/guideActions';
import { renderApp } from '../../../dev/testing/renderApp';

async function skipToStep(stepNumber) {
  await pressButton('Get started');
  for (let current = 1; current < stepNumber; current += 1) {
    await screen.findByText(`Step ${current} of 3`);
    await pressButton('Skip');
  }
  await screen.findByText(`Step ${stepNumber} of 3`);
}

const findComposer = () => screen.findByRole('button', { name: 'Create link' });

test('skipping every step ends in the composer', async () => {
  await renderApp();
  await skipToStep(3);

  await pressButton('Skip');

  expect(await findComposer()).toBeOnTheScreen();
});

test('an invalid phone keeps the step open', async () => {
  await renderApp();
  await skipToStep(1);

  await fillInputs({ 'Your phone': '555 01' });
  await pressButton('Continue');

  expect(await screen.findByText(/That looks short/)).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

test('the empty form after "Add another child" does not block continuing', async () => {
  await renderApp();
  await skipToStep(3);
  await fillInputs({ Name: 'Leo' });
  await pressButton('Add another child');
  await screen.findByText('In your guide: Leo');

  await pressButton('Continue to sharing');

  expect(await findComposer()).toBeOnTheScreen();
});
