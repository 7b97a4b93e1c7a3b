import { useTheme } from 'react-native-paper';

/** Returns `lightTheme` or `darkTheme`, following the system setting. */
export function useAppTheme() {
  return useTheme();
}
