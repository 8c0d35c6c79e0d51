import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { scheme as ownScheme } from '../../app.json';

const WEB_ADDRESS = /^https?:/i;
const PAGE_CONTENT = /^(https?|about|blob|data):/i;
const NO_BANK_APP = ['file', 'content', 'javascript', 'intent', ownScheme];

/** Linking cannot open Android's `intent://pay#Intent;scheme=bank;end`, but can its `bank://pay`. */
function appLinkOf(url) {
  const [, rest, scheme] = url.match(/^intent:(.*)#Intent;(?:.*;)?scheme=([^;]+);/i) ?? [];
  return scheme ? `${scheme}:${rest}` : url.replace(/^intent:([a-z][\w+.-]*:.*)#Intent;.*/i, '$1');
}

/**
 * Shows the federation's payment page. Calls `onReturn` when it sends the payer back, `onFail` when it
 * does not load, and `onNoApp` when it links to an app that this phone lacks.
 */
export function PaymentPage({ url, returnUrl, onReturn, onFail, onNoApp }) {
  const [uri, setUri] = useState(url);

  // The library would ask canOpenURL first, which denies every app that the build does not list.
  function staysInPage(target) {
    if (PAGE_CONTENT.test(target)) return true;
    const link = appLinkOf(target);
    if (NO_BANK_APP.includes(link.split(':')[0].toLowerCase())) onNoApp();
    else Linking.openURL(link).catch(onNoApp);
    return false;
  }
  // Android would load a pop-up out of sight. iOS loads it in place, and with a handler would lose its form data.
  function showPopUp({ nativeEvent: { targetUrl } }) {
    if (staysInPage(targetUrl) && WEB_ADDRESS.test(targetUrl)) setUri(targetUrl);
  }
  return (
    <WebView
      source={{ uri }}
      incognito
      startInLoadingState
      allowsBackForwardNavigationGestures
      javaScriptCanOpenWindowsAutomatically
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => staysInPage(request.url)}
      onOpenWindow={Platform.OS === 'android' ? showPopUp : undefined}
      onError={({ nativeEvent }) =>
        nativeEvent.url?.startsWith(returnUrl) ? onReturn() : onFail()
      }
      onNavigationStateChange={page => page.url.startsWith(returnUrl) && onReturn()}
    />
  );
}
