import { setTimeout as sleep } from 'node:timers/promises';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launch } from '../../testing/phone';
import { openLeague } from '../../testing/standIn';

test('the link that started the app is followed, however slowly the phone hands it over', async () => {
  const f = await openLeague();
  Linking.getInitialURL.mockImplementationOnce(() =>
    sleep(600, `pelota://competitions/${f.league.id}`),
  );
  await launch();
  expect(await screen.findByLabelText(/^Haizpe: place 1/)).toBeOnTheScreen();
});
