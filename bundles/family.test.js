import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCREENS } from './device/device.js';
import { keyFaults } from './keyFaults.js';
import { PLATFORMS } from './metro.js';
import { openScene } from './scene.js';

for (const platform of PLATFORMS)
  test(`${platform}: a parent switches to a child on a small phone, and back with no signal`, async t => {
    const { f, phoneOf } = await openScene(t, { platform, screen: SCREENS.small });
    const { id } = await f.member('Oihan Etxarri', ['player'], {
      email: f.referee.email,
      birthDate: '2014-02-21',
    });
    await f.staff.post('/staff/invoices', { userId: id, concept: 'School', amountCents: 1500 });
    const phone = await phoneOf(f.referee);
    await phone.tap('Switch person, 1 task');
    await phone.settle();
    assert.deepEqual(keyFaults(phone), []);
    await phone.tap(/Oihan/);
    await phone.sees('Hello, Oihan', /School/);
    await phone.settle();

    phone.setOnline(false);
    await phone.tap('Profile', 'Switch person', /Maite/);
    await phone.sees('Hello, Maite', 'Start report');
    assert.doesNotMatch(phone.words.join(), /School|Oihan/);
  });
