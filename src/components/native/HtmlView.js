import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

/** Shows a self-contained page. Links within the page work; all others are ignored. */
export function HtmlView({ html, title }) {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      // A URL outside this list would be handed to the system before the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('about:blank')}
      incognito
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});
