import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getExample } from '../../../../dev/testing/createTestApi';
import { fillField, pressControl } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createLiveLink,
  renderSharingApp,
  UNAVAILABLE_RESPONSE,
} from '../../../../dev/testing/sharingScenario';

const HOME_SECTION = /WiFi, door codes/;

async function openComposer(createState, options) {
  const app = await renderSharingApp(createState, options);
  const createShareLink = jest.fn(async ({ body: { pin, ...input } }) => {
    const link = await getExample('ShareLink', {
      ...input,
      hasPin: Boolean(pin),
      expiresAt: '2027-01-10T07:42:00Z',
      createdAt: new Date().toISOString(),
    });
    app.state.links = [link];
    return { status: 201, body: link };
  });
  app.api.handlers.createShareLink = createShareLink;
  await pressControl('Share with a sitter');
  await screen.findByText('Who is being looked after?');
  return { ...app, createShareLink, getSentBody: () => createShareLink.mock.lastCall[0].body };
}

async function createLink() {
  await pressControl('Create link');
  await screen.findByText('Link ready');
}

test('the link includes only what is selected', async () => {
  const { guide, getSentBody } = await openComposer();

  await pressControl('Ava', 'checkbox');
  await pressControl('Biscuit', 'checkbox');
  await pressControl('4 hours', 'radio');
  await createLink();

  expect(getSentBody()).toMatchObject({
    childIds: [guide.children[0].id],
    petIds: [],
    sections: ['safety', 'contacts', 'activities'],
    durationHours: 4,
    pin: '',
  });
});

test('selecting Home sends a suggested PIN that Link ready shows', async () => {
  const { getSentBody } = await openComposer();

  await pressControl(HOME_SECTION, 'checkbox');
  await createLink();

  expect(getSentBody().pin).toMatch(/^\d{4}$/);
  expect(screen.getByText(`The PIN is ${getSentBody().pin}`)).toBeOnTheScreen();
});

test('the share sheet opens with the link and without the PIN', async () => {
  const { services } = await openComposer();
  await pressControl(HOME_SECTION, 'checkbox');
  await fillField('PIN', '8642');

  await createLink();

  const [message] = services.shareText.mock.lastCall;
  expect(message).toContain('https://backsoon.example.com/c/');
  expect(message).not.toContain('8642');
});

test.each([
  ['0042', '0042'],
  ['48 21', '4821'],
])('the typed PIN "%s" is sent as %s', async (typedPin, expected) => {
  const { getSentBody } = await openComposer();
  await pressControl(HOME_SECTION, 'checkbox');
  await fillField('PIN', typedPin);

  await createLink();

  expect(getSentBody().pin).toBe(expected);
});

test('a PIN of three digits is refused', async () => {
  const { createShareLink } = await openComposer();
  await pressControl(HOME_SECTION, 'checkbox');
  await fillField('PIN', '482');

  await pressControl('Create link');

  expect(await screen.findAllByText('A PIN has 4 to 6 digits.')).not.toHaveLength(0);
  expect(createShareLink).not.toHaveBeenCalled();
});

test('1:00 picked in the evening is tomorrow, and lengthens the link', async () => {
  const { getSentBody } = await openComposer();
  await pressControl(/^Back by/);
  await userEvent.paste(screen.getByDisplayValue('22:00'), '01:00');
  await pressControl('Done');

  await createLink();

  expect(getSentBody()).toMatchObject({
    expectedReturn: '2027-01-10T06:00:00.000Z',
    durationHours: 12,
  });
});

test('a link that would expire before the return gets a warning', async () => {
  await openComposer();
  await pressControl(/^Back by/);
  await userEvent.paste(screen.getByDisplayValue('22:00'), '01:00');
  await pressControl('Done');

  await pressControl('4 hours', 'radio');

  expect(screen.getByText('The link ends before you’re back')).toBeOnTheScreen();
});

test('missing emergency details warn without blocking', async () => {
  await renderApp();
  await pressControl('Share', 'tab');
  await pressControl('New link');

  expect(await screen.findByText('Your address is missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create link' })).toBeEnabled();
});

test('the button is disabled while offline', async () => {
  const { services } = await openComposer();

  await act(async () => services.network.setIsOnline(false));

  expect(screen.getByRole('button', { name: 'Connect to share' })).toBeDisabled();
});

test('a retry after a failure repeats the id, so it creates one link', async () => {
  const { createShareLink } = await openComposer();
  createShareLink.mockReturnValueOnce(UNAVAILABLE_RESPONSE);

  await pressControl('Create link');
  await pressControl('Retry');
  await screen.findByText('Link ready');

  const [firstId, secondId] = createShareLink.mock.calls.map(([request]) => request.body.id);
  expect(secondId).toBe(firstId);
});

test('a change after a failure gets a new id, so the earlier selection is not returned', async () => {
  const { createShareLink } = await openComposer();
  createShareLink.mockReturnValueOnce(UNAVAILABLE_RESPONSE);
  await pressControl('Create link');
  await screen.findByRole('button', { name: 'Retry' });

  await pressControl('Ava', 'checkbox');
  await createLink();

  const [firstId, secondId] = createShareLink.mock.calls.map(([request]) => request.body.id);
  expect(secondId).not.toBe(firstId);
});

test('an unsent edit to an included child asks before sharing', async () => {
  const handlers = { updateChild: () => UNAVAILABLE_RESPONSE, createShareLink: jest.fn() };
  await renderSharingApp(undefined, { handlers });
  await pressControl(/^Children, /);
  await pressControl(/^Leo/);
  await fillField('Allergies', 'Peanuts, eggs');
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Allergies')).toBeNull());
  await pressControl('Back');
  await pressControl('Share with a sitter');

  await pressControl('Create link');

  expect(await screen.findByText(/Your changes to Leo are only on this phone/)).toBeOnTheScreen();
  expect(handlers.createShareLink).not.toHaveBeenCalled();
});

test('a child whose creation response was lost is asked about after the sync', async () => {
  const { api, parent, services, state } = await renderSharingApp();
  await screen.findByRole('button', { name: /^Children, / });
  const createChild = jest.fn(() => UNAVAILABLE_RESPONSE);
  api.handlers.createChild = createChild;
  api.handlers.getGuide = () => UNAVAILABLE_RESPONSE;
  api.handlers.createShareLink = async ({ body }) => {
    // The server stores the child before the link, and the phone receives no confirmation.
    delete api.handlers.createChild;
    const child = await parent.post('/v1/children', createChild.mock.lastCall[0].body);
    api.handlers.createChild = createChild;
    const { childIds, petIds } = body;
    const overrides = { childIds, petIds, createdAt: child.createdAt, expiresAt: null };
    state.links = [await getExample('ShareLink', overrides)];
    return { status: 201, body: state.links[0] };
  };
  await pressControl(/^Children, /);
  await pressControl('Add a child');
  await fillField('Name', 'Mia');
  await pressControl('Save');
  await waitFor(() => expect(screen.queryAllByLabelText('Allergies').length).toBe(0));
  await pressControl('Back');
  await pressControl('Share with a sitter');
  await pressControl('Create link');
  await pressControl('Share anyway');
  await screen.findByText('Link ready');

  delete api.handlers.createChild;
  await act(async () => services.network.setIsOnline(false));
  await act(async () => services.network.setIsOnline(true));

  expect(await screen.findByText('Add Mia to your links?')).toBeOnTheScreen();
});

test('"Same as last time" names who is left out and repeats the selection', async () => {
  const { guide, getSentBody } = await openComposer((family) =>
    createLiveLink(family, { status: 'expired' }),
  );
  expect(await screen.findByText('Leaves out Ava and Biscuit')).toBeOnTheScreen();

  await pressControl(/^Same as last time/, 'checkbox');
  await createLink();

  expect(getSentBody()).toMatchObject({
    childIds: [guide.children[0].id],
    sitterId: guide.sitters[0].id,
    durationHours: 4,
    parentLocation: '',
  });
});

test('clearing "Same as last time" keeps the typed outing', async () => {
  const { getSentBody } = await openComposer((family) =>
    createLiveLink(family, { status: 'expired' }),
  );
  await pressControl(/^Same as last time/, 'checkbox');
  await fillField('Where will you be?', 'The cinema');

  await pressControl(/^Same as last time/, 'checkbox');
  await createLink();

  expect(getSentBody()).toMatchObject({ durationHours: 8, parentLocation: 'The cinema' });
});

test('typed text survives a restart', async () => {
  const { restartApp } = await openComposer();
  await fillField('Where will you be?', 'The cinema');

  restartApp();
  await pressControl('Share with a sitter');

  expect(await screen.findByDisplayValue('The cinema')).toBeOnTheScreen();
});

test('the preview creates no link', async () => {
  const { createShareLink } = await openComposer();

  await pressControl('Preview');

  expect(await screen.findByText(/An example card/)).toBeOnTheScreen();
  expect(createShareLink).not.toHaveBeenCalled();
});

test('a denied notification permission leads to Settings', async () => {
  const reminders = { requestPermission: async () => false, replaceAll: jest.fn() };
  await openComposer(undefined, { services: { reminders } });

  await createLink();

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
