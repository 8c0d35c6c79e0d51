import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Driver } from '../../../demo/driver.js';
import { column, openLeague, refused } from '../../../testing/checks.js';
import { openFederation, startStandIn } from '../../../testing/standIn.js';

const HOME = 'family@example.org';

const latestToken = async (f, email) =>
  new URL((await f.linksTo(email)).at(-1)).searchParams.get('token');
const verify = async (f, token) => f.holding(await f.guest.post('/auth/verify', { token }));

async function signUp(f, fullName, email = HOME) {
  const person = { email, fullName, birthDate: '2014-03-05', clubId: f.club.id, role: 'player' };
  await f.guest.post('/users', person);
  return latestToken(f, email);
}

async function byLink(f, email = HOME) {
  await f.guest.post('/auth/link', { email });
  return verify(f, await latestToken(f, email));
}

const switchTo = async (f, from, { id }) => f.holding(await from.post(`/me/people/${id}/sign-in`));
const waiting = async f =>
  column(await f.staff.list('/staff/users?validationStatus=pending'), 'fullName');

test('each sign-up is made and opened by its own link: twins are two, and a corrected typo is one', async t => {
  const f = await openFederation(t);
  await signUp(f, 'Nahia Ugadle');
  const links = [await signUp(f, 'Nahia Ugalde'), await signUp(f, 'Maddi Ugalde')];
  assert.deepEqual(await waiting(f), []);
  const [nahia, maddi] = [await verify(f, links[0]), await verify(f, links[1])];
  assert.deepEqual(
    [nahia.fullName, maddi.fullName, maddi.email],
    ['Nahia Ugalde', 'Maddi Ugalde', HOME],
  );
  assert.equal((await verify(f, await signUp(f, 'MADDI  UGALDE'))).id, maddi.id);
  assert.deepEqual(await waiting(f), ['Maddi Ugalde', 'Nahia Ugalde']);
  assert.deepEqual(
    column(await nahia.list('/me/people'), 'id').sort(),
    [nahia.id, maddi.id].sort(),
  );
});

test('a link for someone very like a person at its address asks who they are, and is not used up by asking', async t => {
  const f = await openFederation(t);
  const names = [
    'Maria Urrutai Gil',
    'María Urrutia Gil',
    'Marta Urrutia Gil',
    'Ekain Urrutia Gil',
  ];
  const links = [];
  for (const name of names) links.push(await signUp(f, name));
  const [misspelt, corrected, twin, brother] = links.map(
    token => answer => f.guest.post('/auth/verify', { token, ...answer }),
  );
  const { id, fullName, birthDate } = (await corrected({ askIfAlike: true })).user;
  for (const open of [misspelt, twin])
    await assert.rejects(open({ askIfAlike: true }), ({ status, body }) => {
      assert.deepEqual(
        [status, body.code, body.alike],
        [409, 'may_be_registered', [{ id, fullName, birthDate }]],
      );
      return true;
    });
  await refused(misspelt({ sameAs: f.referee.id }), 404);
  assert.equal((await misspelt({ sameAs: id })).user.id, id);
  await refused(misspelt(), 401);
  await twin();
  await brother({ askIfAlike: true });
  assert.deepEqual((await waiting(f)).sort(), names.slice(1).sort());
});

test('only unused links count towards the limit, so the latest works whenever it is reached', async t => {
  const f = await openFederation(t);
  for (const name of ['Ane', 'Jon', 'Unai', 'Maddi', 'Ekain', 'Nahia'])
    await verify(f, await signUp(f, `${name} Ugalde`));
  for (let count = 0; count < 5; count++) await f.guest.post('/auth/link', { email: HOME });
  await refused(f.guest.post('/auth/link', { email: HOME }), 429, /Use the latest/);
  await refused(signUp(f, 'Oihan Ugalde'), 429);
  assert.equal((await verify(f, await latestToken(f, HOME))).email, HOME);
});

test('after a sign-up whose link has expired, a plain link carries it again', async t => {
  const f = await openFederation(t);
  const token = await signUp(f, 'Nahia Ugalde');
  f.setClock(f.inDays(1));
  await refused(verify(f, token), 401);
  assert.equal((await byLink(f)).fullName, 'Nahia Ugalde');
});

test('an address takes eight people and no staff, also when they come at one instant', async t => {
  const f = await openFederation(t);
  const link = await signUp(f, 'One Too Many');
  const person = { birthDate: '2010-01-01', roles: ['player'], email: HOME };
  const replies = await Promise.all(
    [...'ABCDEFGHIJ'].map(name =>
      f.staff.send('POST', '/staff/users', { ...person, fullName: name }),
    ),
  );
  assert.deepEqual(column(replies, 'status').sort(), [...Array(8).fill(201), 409, 409]);
  await refused(verify(f, link), 409, /at most 8 people/);
  await refused(f.staff.patch(`/staff/users/${f.referee.id}`, { email: HOME }), 409, /at most 8/);

  await refused(f.member('Intruder', ['player'], { email: f.staff.email }), 409, /staff account/);
  await refused(verify(f, await signUp(f, 'Intruder', f.staff.email)), 409, /staff account/);
  assert.deepEqual(column(await f.staff.list('/me/people'), 'id'), [f.staff.id]);
  const { fullName, email } = f.referee;
  await refused(f.member(fullName, ['referee'], { email }), 409, /already registered/);
});

test("one link reaches everyone at the address and nobody else, with each one's tasks and notifications", async t => {
  const f = await openLeague(t);
  for (const { id } of [f.player, f.homeDelegate])
    await f.staff.patch(`/staff/users/${id}`, { email: HOME });
  await f.staff.post('/staff/invoices', {
    userId: f.player.id,
    concept: 'Entry',
    amountCents: 1500,
  });
  const first = await byLink(f);
  const [child, parent] = [
    await switchTo(f, first, f.player),
    await switchTo(f, first, f.homeDelegate),
  ];
  assert.deepEqual(
    (await parent.list('/me/people')).map(each => `${each.fullName} ${each.taskCount}`).sort(),
    ['Amaia Goikoa 1', 'Iñaki Peña 2'],
  );
  assert.deepEqual(
    [(await child.list('/me/invoices')).length, (await parent.list('/me/invoices')).length],
    [1, 0],
  );
  const invoiced = async (user, query = '') =>
    column(
      (await user.list(`/me/notifications${query}`)).filter(({ title }) => title === 'New invoice'),
      'userId',
    );
  assert.deepEqual(
    [await invoiced(parent), await invoiced(parent, '?everyone=true')],
    [[], [child.id]],
  );

  const withoutAddress = f.away.players[0];
  for (const other of [f.referee, f.staff, withoutAddress])
    await refused(switchTo(f, parent, other), 404);
  await refused(switchTo(f, await f.as(withoutAddress), f.away.players[1]), 404);

  await parent.post(`/me/people/${child.id}/sign-in`, {}, { 'idempotency-key': 'a' });
  assert.deepEqual(await f.db.selectFrom('idempotencyKeys').selectAll().execute(), []);
});

test("a phone's sign-ins lapse and end together, and a new address ends only its own person's", async t => {
  const f = await openFederation(t);
  const [, two, three] = [
    await f.member('Ane', ['player'], { email: HOME, birthDate: '1980-01-01' }),
    await f.member('Jon', ['player'], { email: HOME }),
    await f.member('Unai', ['player'], { email: HOME }),
  ];
  const [phone, otherPhone] = [await byLink(f), await byLink(f)];
  const [jon, unai] = [await switchTo(f, phone, two), await switchTo(f, phone, three)];
  await f.staff.patch(`/staff/users/${unai.id}`, { email: 'unai@example.org' });
  await refused(unai.get('/me'), 401);
  await refused(switchTo(f, jon, unai), 404);

  for (const day of [80, 160]) {
    f.setClock(f.inDays(day));
    for (const user of [phone, otherPhone]) assert.equal((await user.get('/me')).fullName, 'Ane');
  }
  await jon.post('/auth/sign-out');
  await refused(phone.get('/me'), 401);
  assert.equal((await otherPhone.get('/me')).fullName, 'Ane');
});

test('a sign-up that 0.2.0 stored unconfirmed is still opened by a link, and every sign-in still holds', async t => {
  let signIns;
  const { app, controls, transport, close } = await startStandIn({
    release: '0.2.0',
    async beforeUpgrade(db) {
      signIns = await db.selectFrom('signIns').selectAll().orderBy('tokenHash').execute();
      await db
        .insertInto('users')
        .values({
          id: 'late',
          email: HOME,
          fullName: 'Nahia Ugalde',
          nameKey: 'nahia ugalde',
          birthDate: '2014-03-05',
          roles: 'player',
          validationStatus: 'pending',
          createdAt: '2027-01-01T00:00:00.000Z',
        })
        .execute();
    },
  });
  t.after(close);
  controls.setClock(Date.now());
  const kept = app.services.db.selectFrom('signIns').select(['tokenHash', 'userId', 'usedAt']);
  assert.deepEqual(await kept.orderBy('tokenHash').execute(), signIns);
  const f = Object.assign(new Driver(transport), controls);
  const nahia = await byLink(f);
  assert.deepEqual([nahia.fullName, nahia.roles], ['Nahia Ugalde', ['player']]);
});
