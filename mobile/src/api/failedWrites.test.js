import { sees, seesNo, signIn, tap } from '../../testing/phone';
import { openLeague } from '../../testing/standIn';
import { http } from './http';

/** Holds back each write until the function that this gives is called. */
function slowWrites() {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const id = http.interceptors.request.use(async request => {
    if (request.method !== 'get') await released;
    return request;
  });
  return () => {
    http.interceptors.request.eject(id);
    release();
  };
}

test.each([
  ['lost request', 'This may not have gone through'],
  [409, 'This did not go through'],
])(
  'a confirmation that fails (%s) after its screen was left is told on the next',
  async (kind, title) => {
    const f = await openLeague();
    await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
      entries: [{ userId: f.player.id, slot: 'starter' }],
    });
    await signIn(f, f.player);
    await tap(/Confirm your call-up/);
    const release = slowWrites();
    await tap('Confirm', 'Back');
    for (const method of ['POST', 'PUT']) await f.fail(method, kind);
    release();
    await sees(title, /^Your answer to the call-up/);
    await tap('OK');
    await seesNo(title);
  },
);
