import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// Never requested. Under the default base, about:blank, iOS turns "#id" into "about:blank%23id".
const BASE_URL = 'https://preview.invalid/';

function isSameDocument({ url }) {
  return url.split('#')[0] === BASE_URL;
}

/** Shows a self-contained page. Links within the page work; all others are ignored. */
export function HtmlView({ html, title }) {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ html, baseUrl: BASE_URL }}
      // A URL outside this list would be handed to the system before the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isSameDocument}
      incognito
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
