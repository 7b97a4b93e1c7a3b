import { Divider as PaperDivider } from 'react-native-paper';

import { useAppTheme } from './useAppTheme';

export function Divider() {
  const { colors } = useAppTheme();
  return <PaperDivider bold style={{ backgroundColor: colors.divider }} />;
}
