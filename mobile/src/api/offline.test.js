import { screen } from '@testing-library/react-native';
import { device, launch, restart, sees, seesNo, setOnline, signIn, tap } from '../../testing/phone';
import { openLeague } from '../../testing/standIn';
import { readNewsItem } from '../features/news/endpoints';
import { createStore } from '../store';
import { http } from './http';

test('offline, a public screen shows its last copy with its age, and one never seen says why not', async () => {
  const f = await openLeague();
  const link = `pelota://competitions/${f.league.id}`;
  await launch(link);
  await sees('Haizpe');
  setOnline(false);
  jest.setSystemTime(new Date(f.inDays(2)));
  await restart(link);
  await sees('Haizpe', 'Offline copy, from 2 days ago');
  await tap('Rankings');
  await sees('You are offline');

  setOnline(true);
  expect(await screen.findAllByText('Ander Goñi')).not.toHaveLength(0);
  await seesNo(/Offline copy/);
});

test('a request that hangs counts as being offline', async () => {
  const f = await openLeague();
  const link = `pelota://competitions/${f.league.id}`;
  await launch(link);
  await sees('Haizpe');
  const patience = jest.replaceProperty(http.defaults, 'timeout', 300);
  await f.fail('GET', 'timeout');
  await restart(link);
  await sees(/Offline copy/);
  expect(screen.getByText('Haizpe')).toBeOnTheScreen();
  patience.restore();
});

test("signing out leaves none of the user's reads on the phone, and ends the token", async () => {
  const f = await openLeague();
  await signIn(f, f.referee);
  await sees('Ready offline');
  await restart();
  expect(device.disk.get('persist:savedReads')).toContain(f.referee.email);
  await tap('Profile', 'Sign out', 'Yes, sign out');
  await sees(/as a guest/);
  await restart();
  expect([...device.disk.values()].join()).not.toMatch(/referee@|Maite|Iñaki/);
  expect(await f.calls('POST /auth/sign-out')).toHaveLength(1);
});

test('however much is browsed, the stored cache stays under 1 MB and keeps the latest', async () => {
  const f = await openLeague();
  const { store, persistor } = createStore();
  for (let count = 1; count <= 60; count++) {
    const { id } = await f.staff.post('/staff/news', {
      title: `Item ${count}`,
      body: '"€'.repeat(10000),
    });
    await store.dispatch(readNewsItem.initiate(id));
  }
  await persistor.flush();
  expect(Buffer.byteLength(device.disk.get('persist:savedReads'))).toBeLessThan(1e6);
  expect(device.disk.get('persist:savedReads')).toContain('Item 60');
});
