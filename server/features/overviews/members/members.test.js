import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fold, hasWords } from '@pelota/rules/text/names';
import { column, openLeague, refused, titlesFor } from '../../../testing/checks.js';
import { openFederation, startStandIn } from '../../../testing/standIn.js';
import { listMembers } from './members.js';

test('names are found without strokes, apostrophes, dots or hyphens, and numbers sort by size', async t => {
  const f = await openFederation(t);
  const names = ['Harri 10', 'Harri 2', 'Łukasz Sørensen', 'Marcel·lí D’Ors', 'Jean-Luc Etxe'];
  for (const [index, name] of names.entries()) {
    await f.member(name, ['player'], { email: `o'neil-${index}@example.org` });
    await f.staff.post('/staff/clubs', { name });
  }
  const found = async typed =>
    column(await f.staff.list(`/staff/users?search=${encodeURIComponent(typed)}`), 'fullName');
  for (const [typed, index] of Object.entries({
    'sorensen lukasz': 2,
    marcelli: 3,
    "d'ors": 3,
    'luc-jean': 4,
  })) {
    assert.deepEqual(await found(typed), [names[index]]);
    assert.deepEqual(
      names.filter(name => hasWords(typed)(fold(name))),
      [names[index]],
    );
  }
  assert.deepEqual(await found("O'Neil-4@"), ['Jean-Luc Etxe']);
  assert.deepEqual(await found('harri'), ['Harri 2', 'Harri 10']);
  assert.deepEqual(column(await f.guest.list('/clubs'), 'name').slice(1, 3), [
    'Harri 2',
    'Harri 10',
  ]);
});

test('the upgrade renews stored name keys, and keeps two clubs whose keys now agree', async t => {
  const stored = name => ({ name, nameKey: name.toLowerCase() });
  const { app, close } = await startStandIn({
    release: '0.1.0',
    async beforeUpgrade(db) {
      const clubs = ['Zubi-Alde', 'Zubi Alde', 'Zelai-Berri'].map(name => ({
        id: name,
        ...stored(name),
      }));
      await db.insertInto('clubs').values(clubs).execute();
      await db
        .insertInto('labels')
        .values({ kind: 'category', ...stored('Sub-23') })
        .execute();
      await db
        .insertInto('users')
        .values({
          id: 'old',
          fullName: 'Łukasz D’Ors',
          nameKey: 'łukasz d’ors',
          roles: 'player',
          validationStatus: 'validated',
          createdAt: '',
        })
        .execute();
    },
  });
  t.after(close);
  const { db } = app.services;
  const keysIn = async table => column(await db.selectFrom(table).selectAll().execute(), 'nameKey');
  assert.deepEqual(column((await listMembers(db, { search: "lukasz d'ors" })).items, 'id'), [
    'old',
  ]);
  for (const key of ['zelai berri', 'zubi alde', 'zubi-alde'])
    assert.ok((await keysIn('clubs')).includes(key), key);
  assert.ok((await keysIn('labels')).includes('sub23'));
});

test('a sign-up, and a member who is added twice, point to the likely record', async t => {
  const f = await openFederation(t);
  const imported = await f.member('Nahia D’Urkoi Sáez', ['player'], { birthDate: '2004-09-02' });
  await f.signUp("Nahia D'Urkoi");
  await f.signUp("Uxue D'Urkoi");
  const waiting = await f.staff.list('/staff/users?validationStatus=pending');
  assert.deepEqual(
    waiting.map(each => each.likelyRecord?.id),
    [imported.id, undefined],
  );
  const again = await f.member('NAHIA DURKOI SAEZ', ['player'], { birthDate: '2004-09-02' });
  assert.equal(again.likelyRecord.id, imported.id);
});

test('lookalikes are pointed out among the members, and twins only until both are validated', async t => {
  const f = await openFederation(t);
  const add = (name, birthDate) => f.member(name, ['player'], { birthDate });
  const hints = async () =>
    Object.fromEntries(
      (await f.staff.list('/staff/users')).flatMap(({ fullName, likelyRecord }) =>
        likelyRecord ? [[fullName, likelyRecord.fullName]] : [],
      ),
    );
  await add('José María Olano', '1990-03-04');
  await add('José Mª Olano', '1990-04-03');
  await add('María Sanz Gil', '2004-09-02');
  const twin = await f.signUp('Marta Sanz Gil');
  const lasting = { 'José Mª Olano': 'José María Olano', 'José María Olano': 'José Mª Olano' };
  assert.deepEqual(await hints(), {
    ...lasting,
    'María Sanz Gil': 'Marta Sanz Gil',
    'Marta Sanz Gil': 'María Sanz Gil',
  });
  await f.staff.post(`/staff/users/${twin.id}/validate`);
  assert.deepEqual(await hints(), lasting);
});

test("a rejected person has no profile or notifications, cannot be picked, and is no match's referee", async t => {
  const f = await openLeague(t);
  const veteran = f.away.players[0];
  for (const { id } of [f.player, f.referee, veteran])
    await f.staff.post(`/staff/users/${id}/reject`);
  await refused(f.guest.get(`/players/${f.player.id}/stats`), 404);
  assert.equal((await f.guest.get(`/players/${veteran.id}/stats`)).totals.played, 1);

  await f.staff.patch(`/staff/matches/${f.match.id}`, { scheduledAt: f.inDays(2) });
  for (const user of [f.player, f.referee])
    assert.ok(!(await titlesFor(user)).includes('New match date'));
  assert.ok((await titlesFor(f.homeDelegate)).includes('New match date'));

  const { teams } = await f.homeDelegate.get(`/me/matches/${f.match.id}`);
  assert.deepEqual(column(teams[0].players, 'fullName'), ['Unai Sarasola']);
  await refused(
    f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
      entries: [{ userId: f.player.id, slot: 'starter' }],
    }),
    422,
  );

  const lacking = () => f.staff.list('/staff/matches?needs=referee');
  assert.deepEqual(column(await lacking(), 'officials'), [[]]);
  await f.staff.post(`/staff/users/${f.referee.id}/validate`);
  assert.deepEqual(await lacking(), []);
});
