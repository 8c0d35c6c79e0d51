import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launch, tap } from '../../testing/phone';
import { openLeague } from '../../testing/standIn';

const spoken = AccessibilityInfo.announceForAccessibilityWithOptions;
const hears = text => waitFor(() => expect(spoken.mock.calls).toEqual([[text, { queue: true }]]));

beforeEach(() => spoken.mockClear());

test("a field's error is spoken, once", async () => {
  await openLeague();
  await launch('pelota://sign-in');
  await tap('Send me a link');
  await hears((await screen.findByRole('alert')).props.children);
});

test('a screen that does not load says why', async () => {
  await openLeague();
  await launch('pelota://teams/none');
  await hears('The federation has deleted or replaced this, or the link is wrong.');
});
