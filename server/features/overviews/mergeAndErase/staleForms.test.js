import assert from 'node:assert/strict';
import { test } from 'node:test';
import { column, openLeague, refused } from '../../../testing/checks.js';

const NAMING = 'Iñaki Peña and Unai Sarasola';

/** A team's name, a ruling's reason and a news item that name two players. */
async function openNaming(t) {
  const f = await openLeague(t);
  const team = await f.staff.patch(`/staff/teams/${f.home.id}`, { name: NAMING });
  const ruling = await f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    kind: 'deduction',
    teamId: team.id,
    points: 1,
    reason: NAMING,
  });
  const news = await f.staff.post('/staff/news', { title: 'Champions', body: NAMING });
  const saver = (path, field) => (text, was) => f.staff.patch(path, { [field]: text, was });
  return {
    f,
    news,
    records: { team, ruling, news },
    save: {
      team: saver(`/staff/teams/${team.id}`, 'name'),
      ruling: saver(`/staff/rulings/${ruling.id}`, 'reason'),
      news: saver(`/staff/news/${news.id}`, 'body'),
    },
    erase: index => f.staff.delete(`/staff/users/${f.home.players[index].id}`),
    toReword: () => f.staff.list('/staff/to-reword'),
    inPublic: async () => [
      (await f.guest.get(`/teams/${team.id}`)).name,
      (await f.guest.list(`/competitions/${f.league.id}/rulings`))[0].reason,
      (await f.guest.get(`/news/${news.id}`)).body,
    ],
  };
}

test("a second secretary's Reword does not bring back the name that the first took out", async t => {
  const { save, erase, toReword, inPublic } = await openNaming(t);
  await erase(0);
  for (const { kind, text, was } of await toReword()) {
    await save[kind]('Sarasola', was);
    await save[kind]('Sarasola', was);
    await refused(save[kind](text, was), 409, /Someone else has reworded/);
  }
  assert.deepEqual(await inPublic(), ['Sarasola', 'Sarasola', 'Sarasola']);
});

test('an edit that was begun before an erasure neither publishes the name nor clears To do', async t => {
  const { f, news, records, save, erase, toReword, inPublic } = await openNaming(t);
  await erase(0);
  for (const [kind, record] of Object.entries(records))
    for (const text of [NAMING, `${NAMING} again`]) await refused(save[kind](text, record), 409);
  await refused(
    f.staff.patch(`/staff/news/${news.id}`, { title: 'Winners', was: { title: news.title } }),
    409,
    /reword it under To do/,
  );
  await f.staff.patch(`/staff/teams/${f.home.id}`, { venue: 'Labrit', was: records.team });
  assert.deepEqual(await inPublic(), ['Aldapa Pilota', '', NAMING]);
  assert.deepEqual(column(await toReword(), 'kind'), ['team', 'ruling', 'news']);
});

test('a Reword that was begun before a second erasure is refused until it is read again', async t => {
  const { save, erase, toReword, inPublic } = await openNaming(t);
  await erase(0);
  const rows = await toReword();
  await erase(1);
  for (const { kind, was } of rows)
    await refused(save[kind]('Unai Sarasola', was), 409, /has been erased/);
  for (const { kind, was } of await toReword()) await save[kind]('The pair', was);
  assert.deepEqual(await inPublic(), ['The pair', 'The pair', 'The pair']);
});

test("a team that shows under its club's name can be renamed by someone who saw that", async t => {
  const { save, erase, inPublic } = await openNaming(t);
  await erase(0);
  await save.team('Aldapa B', { name: 'Aldapa Pilota' });
  assert.equal((await inPublic())[0], 'Aldapa B');
});
