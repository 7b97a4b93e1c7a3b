import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, ScrollView, StyleSheet } from 'react-native';

import { PHONE_INSETS, renderThemed } from '../../dev/testing/renderThemed';
import {
  ConfirmDialog,
  DialogHost,
  ErrorBoundary,
  PermissionHint,
  QueryState,
  Text,
  Toast,
} from '.';

afterEach(() => jest.restoreAllMocks());

describe('QueryState', () => {
  function renderQueryState(query) {
    renderThemed(<QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>);
  }

  test('shows a skeleton while loading', () => {
    renderQueryState({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each([{ isError: true }, { isPaused: true }])('offers Retry for %p', (status) => {
    const refetch = jest.fn();
    renderQueryState({ ...status, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('keeps showing cached data after a failed refetch', () => {
    renderQueryState({ data: 'Leo', isError: true });

    expect(screen.getByText('Leo')).toBeOnTheScreen();
  });
});

test('the Android back button cancels a dialog and stays on the screen', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const handleCancel = jest.fn();
  renderThemed(
    <ConfirmDialog isVisible title="Delete Leo?" confirmLabel="Delete" onCancel={handleCancel} />,
  );
  await screen.findByText('Delete Leo?');

  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(handleCancel).toHaveBeenCalledTimes(1);
});

test('a dialog shrinks to the space between the status bar and the keyboard', async () => {
  const height = 300;
  renderThemed(<ConfirmDialog isVisible title="Delete Leo?" confirmLabel="Delete" />);

  await screen.findByText('Delete Leo?');
  fireEvent(screen.getByLabelText('Delete Leo?'), 'layout', {
    nativeEvent: { layout: { height } },
  });

  const { maxHeight } = StyleSheet.flatten(screen.UNSAFE_getByType(ScrollView).props.style);
  expect(maxHeight).toBeLessThan(height - PHONE_INSETS.top - PHONE_INSETS.bottom);
});

test('a dialog hides the screen behind it from screen readers until it closes', async () => {
  const createScreen = (isVisible) => (
    <DialogHost>
      <Text>Children</Text>
      <ConfirmDialog isVisible={isVisible} title="Delete Leo?" confirmLabel="Delete" />
    </DialogHost>
  );
  renderThemed(createScreen(true));
  await screen.findByText('Delete Leo?');
  expect(screen.queryByText('Children')).not.toBeOnTheScreen();

  screen.rerender(createScreen(false));

  expect(screen.getByText('Children')).toBeOnTheScreen();
});

test('a toast is announced', () => {
  renderThemed(<Toast toast={{ id: 1, message: 'Link copied' }} onDismiss={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied');
});

test('a permission hint opens the system settings', () => {
  const openSettings = jest.fn();
  renderThemed(<PermissionHint message="Allow photos." onOpenSettings={openSettings} />);

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));

  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('ErrorBoundary', () => {
  const renderError = new Error('render failed');

  function renderFailingChild() {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const Child = jest.fn(() => {
      throw renderError;
    });
    const handleError = jest.fn();
    renderThemed(
      <ErrorBoundary onError={handleError}>
        <Child />
      </ErrorBoundary>,
    );
    return { Child, handleError };
  }

  test('reports the error', () => {
    const { handleError } = renderFailingChild();

    expect(handleError).toHaveBeenCalledWith(renderError);
  });

  test('offers a way back into the app', () => {
    const { Child } = renderFailingChild();
    Child.mockImplementation(() => <Text>Your care guide</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Back to Backsoon' }));

    expect(screen.getByText('Your care guide')).toBeOnTheScreen();
  });
});
