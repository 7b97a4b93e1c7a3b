import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressControl } from '../../dev/testing/interactions';
import { renderApp } from '../../dev/testing/renderApp';
import { PHONE_INSETS, renderThemed } from '../../dev/testing/renderThemed';
import { Text } from '../components';
import { BannerHost } from './BannerHost';

afterEach(() => jest.restoreAllMocks());

async function openAbout() {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('About');
  await screen.findByText('Send one link');
}

test('a subscriber gets five tabs in order', async () => {
  await renderApp();

  const tabs = await screen.findAllByRole('tab');

  const labels = tabs.map((tab) => tab.props.accessibilityLabel);
  expect(labels).toEqual(['Home', 'Share', 'Activity', 'Sitters', 'Settings']);
});

test.each(['none', 'expired'])('the subscription status %p gets no tab', async (status) => {
  await renderApp({ subscriptionStatus: status });

  await screen.findByRole('button', { name: 'Restore' });

  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('the system back button closes the top screen', async () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  await openAbout();

  const [, handleBackPress] = addListenerSpy.mock.lastCall;
  await act(async () => handleBackPress());

  await waitFor(() => expect(screen.queryByText('Send one link')).not.toBeOnTheScreen());
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});

test('swipe back is on for iOS, and left to the system on Android', async () => {
  await openAbout();

  const topCardGesture = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);

  expect(topCardGesture.props.enabled).toBe(Platform.OS === 'ios');
});

describe('BannerHost', () => {
  function renderBannerHost() {
    renderThemed(
      <BannerHost>
        <SafeAreaInsetsContext.Consumer>
          {({ top }) => <Text testID="top-inset">{top}</Text>}
        </SafeAreaInsetsContext.Consumer>
      </BannerHost>,
    );
  }

  test('draws banners below the status bar', () => {
    renderBannerHost();

    const { top } = StyleSheet.flatten(screen.getByTestId('banners').props.style);
    expect(top).toBeGreaterThanOrEqual(PHONE_INSETS.top);
  });

  test('moves screens below the banners', () => {
    const height = 60;
    renderBannerHost();

    fireEvent(screen.getByTestId('banners'), 'layout', { nativeEvent: { layout: { height } } });

    const topInset = screen.getByTestId('top-inset').props.children;
    expect(topInset).toBeGreaterThanOrEqual(PHONE_INSETS.top + height);
  });
});
