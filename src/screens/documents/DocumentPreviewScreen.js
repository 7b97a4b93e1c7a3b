import { StyleSheet, View } from 'react-native';

import { Header, QueryState, Screen, Text, useAppTheme } from '../../components';
import { radius } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useDocumentHtml } from '../../hooks/useDocuments';

const CAPTIONS = {
  'card-preview': 'This is what your sitter will see. Nothing is shared yet.',
  print: 'This is what will be printed.',
};

export function DocumentPreviewScreen({ navigation, route }) {
  const { documentType, request } = route.params;
  const { HtmlView } = useServices();
  const { colors } = useAppTheme();
  const query = useDocumentHtml(documentType, request);

  return (
    <Screen isScrollable={false} header={<Header title="Preview" onBack={navigation.goBack} />}>
      <Text variant="detail" color="text">
        {CAPTIONS[documentType]}
      </Text>
      <QueryState query={query}>
        {(html) => (
          <View style={[styles.frame, { borderColor: colors.inputBorder }]}>
            <HtmlView html={html} title="Preview" />
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
});
