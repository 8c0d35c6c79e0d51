import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { PLATFORMS } from './metro.js';
import { openScene } from './scene.js';

const rallies = (phone, name, count) => phone.tap(...Array(count).fill(`+1 ${name}`));

for (const platform of PLATFORMS) {
  test(`${platform}: a referee signs in, scores with no signal, restarts and signs, and the table moves`, async t => {
    const { f, phoneOf, appLinkTo } = await openScene(t, { platform });
    const phone = await phoneOf(null);
    await phone.tap('Competitions', /^First Division/);
    await phone.sees(/^Aldapa: place 2, played 0/);
    await phone.tap('Back', 'Home', 'Sign in');
    await phone.type('E-mail address', f.referee.email);
    await phone.tap('Send me a link');
    await phone.settle();
    // Start report comes up where that button was, and any sooner it would be half of a double tap.
    await sleep(500);
    phone.openLink(await appLinkTo(f.referee.email));
    await phone.sees('Hello, Maite', 'Ready offline');

    phone.setOnline(false);
    await phone.sees(/^Offline copy/);
    await phone.tap('Start report');
    await rallies(phone, 'Ribalta', 9);
    await rallies(phone, 'Aldapa', 15);
    await rallies(phone, 'Ribalta', 8);
    await phone.tap('Undo 0-8');
    await phone.sees('Score: 0-7', 'On this phone');

    phone.launch();
    await phone.tap('Continue report');
    await phone.sees('Score: 0-7');
    await rallies(phone, 'Aldapa', 15);
    await phone.tap('Sign');
    await phone.sees(/^Connection needed to sign/);
    assert.deepEqual((await f.referee.get(`/reports/${f.match.id}`)).sets, []);

    phone.setOnline(true);
    await phone.tap('Add my signature');
    await phone.draw('Signature pad', [
      [30, 150],
      [80, 30],
      [140, 160],
      [220, 60],
    ]);
    await phone.tap('Continue', 'Confirm and sign');
    await phone.sees('Signed and recorded');
    await phone.tap('Full table');
    await phone.sees('Standings');
    await phone.sees(
      'Aldapa: place 1, played 1, won 1, lost 0, set difference +2, points difference +14, points 2',
    );

    const report = await f.referee.get(`/reports/${f.match.id}`);
    assert.deepEqual(
      report.sets.map(({ home, away }) => [home, away]),
      [
        [15, 9],
        [15, 7],
      ],
    );
    assert.match(report.signatureImage, /d="M 30 150.*220 60"/);
  });

  test(`${platform}: the last point is sent though the phone is locked at once`, async t => {
    const { f, phoneOf } = await openScene(t, { platform });
    const phone = await phoneOf(f.referee);
    await phone.tap('Start report', '+1 Ribalta');
    phone.lock();
    const set = await phone.until(
      async () => (await f.referee.get(`/reports/${f.match.id}`)).sets[0],
    );
    assert.deepEqual([set.home, set.away], [0, 1]);
  });
}

test('on iOS only a swipe from the edge goes back', async t => {
  const { f, phoneOf } = await openScene(t, { platform: 'ios' });
  const phone = await phoneOf(f.referee);
  await phone.tap('Start report');
  await phone.sees('Score: 0-0');
  assert.equal(phone.topScreen.props.fullScreenSwipeEnabled, 'false');
});
