import { WebView } from 'react-native-webview';

/** Shows the federation's payment page, and calls `onReturn` when it sends the payer back or fails to load. */
export function PaymentPage({ url, returnUrl, onReturn }) {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      onError={onReturn}
      onNavigationStateChange={page => page.url.startsWith(returnUrl) && onReturn()}
    />
  );
}
