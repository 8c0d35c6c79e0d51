import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { PaymentPage } from './paymentPage';

const page = () => screen.UNSAFE_getByType('WebView');
const loads = url => page().props.onShouldStartLoadWithRequest({ url });

function open() {
  const onNoApp = jest.fn();
  Linking.openURL.mockReset().mockResolvedValue();
  render(
    <PaymentPage
      url="https://pay.example.org"
      returnUrl="https://example.org/return"
      onNoApp={onNoApp}
    />,
  );
  return onNoApp;
}

test("a link to a bank's app opens that app, and the payer is told if it cannot", async () => {
  const onNoApp = open();
  expect(['https://bank.example.org', 'about:srcdoc'].map(loads)).toEqual([true, true]);
  for (const link of [
    'bank://pay?id=1',
    'intent://pay?id=1#Intent;package=org.example.bank;scheme=bank;end',
    'intent:bank://pay?id=1#Intent;package=org.example.bank;end',
  ])
    expect(loads(link)).toBe(false);
  expect(Linking.openURL.mock.calls.flat()).toEqual(Array(3).fill('bank://pay?id=1'));
  expect(onNoApp).not.toHaveBeenCalled();

  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  loads('otherbank://pay');
  await waitFor(() => expect(onNoApp).toHaveBeenCalled());
});

test("a page can open neither the phone's files nor this app's own links", () => {
  open();
  expect(['file:///notes.txt', 'pelota://sign-in?token=x'].map(loads)).toEqual([false, false]);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('on Android, a pop-up loads in place of the page', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  open();
  for (const targetUrl of ['https://bank.example.org/check', 'bank://pay'])
    fireEvent(page(), 'openWindow', { nativeEvent: { targetUrl } });
  platform.restore();
  expect(page().props.source.uri).toBe('https://bank.example.org/check');
  expect(Linking.openURL.mock.calls).toEqual([['bank://pay']]);
});
