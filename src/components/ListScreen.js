import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../constants/theme';
import { ScreenFrame } from './ScreenFrame';

function renderScrollView(scrollProps) {
  return <KeyboardAwareScrollView {...scrollProps} tabIndex={0} />;
}

/** A Screen whose body is a virtualized list. Other props go to the FlatList. */
export function ListScreen({ header, footer, fab, onRefresh, ...listProps }) {
  return (
    <ScreenFrame
      header={header}
      footer={footer}
      fab={fab}
      onRefresh={onRefresh}
      renderBody={(scrollProps) => (
        <FlatList
          {...scrollProps}
          renderScrollComponent={renderScrollView}
          ListHeaderComponentStyle={styles.listHeader}
          ListFooterComponentStyle={styles.listFooter}
          {...listProps}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
  listFooter: { gap: spacing.md, paddingTop: spacing.md },
});
