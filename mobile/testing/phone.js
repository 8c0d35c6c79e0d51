// The whole app, driven as its user would.
import { setTimeout as sleep } from 'node:timers/promises';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { FIXED_TIME } from '../../server/testing/fixedTime';
import App from '../App';

export const device = global.fakeDevice;

configure({ asyncUtilTimeout: 15000 });

const REAL = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'setImmediate',
  'clearImmediate',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

beforeEach(() => {
  device.reset();
  jest.useFakeTimers({ now: new Date(FIXED_TIME), advanceTimers: true, doNotFake: REAL });
  // The server answers when it likes, so updates cannot all be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => jest.useRealTimers());

export async function launch(link = null) {
  AppState.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App />);
  await screen.findAllByText(/\w/);
}

/** Closes the app and opens it again, with only what it had stored. */
export async function restart(link) {
  await sleep(600);
  screen.unmount();
  await launch(link);
}

/** A phone crashes on text outside a Text, which a browser lets pass. */
function looseText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseText);
}

export const sees = async (...all) => {
  for (const words of all) await screen.findAllByText(words);
  expect(looseText(screen.toJSON())).toEqual([]);
};

export const seesNo = words => waitFor(() => expect(screen.queryAllByText(words).length).toBe(0));

export const controls = name => screen.queryAllByRole(/^(button|tab|radio|link|switch)$/, { name });

/** Taps each in turn, once it can be. Of several with one name, the last is that of an open sheet. */
export async function tap(...names) {
  for (const name of names) {
    await waitFor(() => expect(controls(name).pop() ?? `"${name}"`).toBeEnabled());
    fireEvent.press(controls(name).pop());
  }
}

export const enter = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), String(text));

/** Starts the app cold, from the link that the server mails. */
export async function signIn(federation, { email }) {
  await federation.guest.post('/auth/link', { email });
  const [, token] = (await federation.linksTo(email)).pop().split('token=');
  await launch(`pelota://sign-in?token=${token}`);
  await sees(/^Hello/);
}

/** The same on another phone. */
export async function switchPhoneTo(federation, user) {
  await sleep(600);
  screen.unmount();
  device.reset();
  await signIn(federation, user);
}

/** The tokens of the people who are signed in, as the phone has stored them. */
export const storedTokens = () =>
  JSON.parse(JSON.parse(device.disk.get('persist:signIn')).people).map(({ token }) => token);

export function setOnline(online) {
  device.online = online;
  act(device.tellConnection);
}

export function leaveAndReturn() {
  for (const state of ['background', 'active'])
    act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

export async function pickDate(label, date) {
  await tap(label);
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  await tap('Done');
}

export async function draw([first, ...points]) {
  const pad = () => screen.getByLabelText('Signature pad').props;
  const at = ([x, y]) => ({
    nativeEvent: { locationX: x, locationY: y, pageX: x + 16, pageY: y + 500 },
  });
  await waitFor(pad);
  act(() => pad().onResponderGrant(at(first)));
  for (const point of points.slice(0, -1)) act(() => pad().onResponderMove(at(point)));
  act(() => pad().onResponderRelease(at(points.pop() ?? first)));
}

export async function signAndConfirm() {
  await draw([
    [20, 150],
    [80, 30],
    [140, 160],
    [220, 60],
  ]);
  await tap('Continue', 'Confirm and sign');
}

/** Types the next set of Aldapa v Ribalta in the full report. */
export async function addSet(number, home, away) {
  await tap('Full report', 'Add set');
  await enter(`Set ${number}, Aldapa`, home);
  await enter(`Set ${number}, Ribalta`, away);
}
