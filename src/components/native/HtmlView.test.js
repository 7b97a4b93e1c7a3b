import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

test.each([
  ['', true],
  ['#emergency', true],
  ['/c/other', false],
  ['tel:5550100', false],
  ['https://maps.example.com/#home', false],
])('the link %p is followed: %p', (href, isFollowed) => {
  render(<HtmlView html="<p>Card</p>" title="Preview" />);
  const [{ source, onShouldStartLoadWithRequest }] = WebView.mock.lastCall;

  const url = new URL(href, source.baseUrl).href;

  expect(onShouldStartLoadWithRequest({ url })).toBe(isFollowed);
});
