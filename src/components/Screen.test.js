import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { PHONE_INSETS, renderThemed } from '../../dev/testing/renderThemed';
import { Button, ListScreen, Screen, Text } from '.';

const saveButton = <Button label="Save" />;

function getScrollProps() {
  return screen.UNSAFE_getByType(ScrollView).props;
}

function getContentBottomPadding() {
  return StyleSheet.flatten(getScrollProps().contentContainerStyle).paddingBottom;
}

test('content starts below the status bar', () => {
  renderThemed(<Screen />);

  const { paddingTop } = StyleSheet.flatten(screen.UNSAFE_getByType(LinearGradient).props.style);
  expect(paddingTop).toBe(PHONE_INSETS.top);
});

test('content ends above the home indicator', () => {
  renderThemed(<Screen />);

  expect(getContentBottomPadding()).toBeGreaterThan(PHONE_INSETS.bottom);
});

test('a screen above the tab bar does not add the bottom inset again', () => {
  renderThemed(
    <BottomTabBarHeightContext value={90}>
      <Screen />
    </BottomTabBarHeightContext>,
  );

  expect(getContentBottomPadding()).toBeLessThan(PHONE_INSETS.bottom);
});

test('the last row of a list scrolls clear of the floating button', () => {
  renderThemed(<ListScreen data={[]} fab={saveButton} />);

  expect(getContentBottomPadding()).toBeGreaterThan(PHONE_INSETS.bottom + 56);
});

test('a focused field stays above the footer that follows the keyboard', () => {
  const footerHeight = 200;
  renderThemed(<Screen footer={saveButton} />);

  fireEvent(screen.getByRole('button', { name: 'Save' }), 'layout', {
    nativeEvent: { layout: { height: footerHeight } },
  });

  expect(getScrollProps().bottomOffset).toBeGreaterThan(footerHeight - PHONE_INSETS.bottom);
});

test('a tap reaches a button while the keyboard is open', () => {
  renderThemed(<Screen />);

  expect(getScrollProps().keyboardShouldPersistTaps).toBe('handled');
});

test('the refresh spinner shows until onRefresh settles', async () => {
  let resolveRefresh;
  const refreshPromise = new Promise((resolve) => {
    resolveRefresh = resolve;
  });
  renderThemed(<Screen onRefresh={() => refreshPromise} />);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);

  await act(async () => resolveRefresh());
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('a list of 2,000 rows mounts only the first rows', () => {
  const rows = Array.from({ length: 2000 }, (_, index) => `Row ${index}`);

  renderThemed(<ListScreen data={rows} renderItem={({ item }) => <Text>{item}</Text>} />);

  expect(screen.getAllByText(/^Row /).length).toBeLessThan(50);
});
