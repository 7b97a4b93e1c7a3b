import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { lightTheme } from '../../src/constants/theme';

export const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

// An icon whose font is not loaded yet updates its state after the test has ended.
beforeAll(() => MaterialIcons.loadFont());

/** Renders `element` with the theme and a notched phone's insets, without the app's providers. */
export function renderThemed(element) {
  return render(element, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <PaperProvider theme={lightTheme}>{children}</PaperProvider>
      </SafeAreaInsetsContext>
    ),
  });
}
