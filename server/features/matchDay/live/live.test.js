import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { presetFormat } from '@pelota/rules/match/formats';
import { AWAY_WIN, HOME_WIN, openLeague, refused } from '../../../testing/checks.js';

const liveIds = async (f, query = '') =>
  (await f.guest.list(`/live${query}`)).map(each => each.matchId);
const minutes = (f, count) => f.inDays(count / 1440);
const rule = (f, terms) =>
  f.staff.post(`/staff/competitions/${f.league.id}/rulings`, {
    reason: 'By the committee',
    ...terms,
  });

test('of a draft only the set scores are public, and of a signed report none of its words', async t => {
  const f = await openLeague(t);
  const { id } = f.match;
  const paths = [
    '/live',
    '/live/matches',
    '/matches',
    `/teams/${f.home.id}`,
    ...['', '/runs', '/meetings'].map(part => `/matches/${id}${part}`),
  ];
  const everything = async () =>
    JSON.stringify(await Promise.all(paths.map(path => f.guest.get(path))));
  const PRIVATE =
    /SECRET|incidents|games|timeouts|balls|starters|substitutions|startedAt|author|revision/;
  const table = () => f.guest.list(`/competitions/${f.league.id}/standings`);
  const tableBefore = await table();
  const notes = {
    incidents: [{ minute: 3, text: 'SECRET insult' }],
    timeouts: [{ teamId: f.home.id, set: 1 }],
    ballsUsed: 7,
  };
  const first = { home: 15, away: 9, games: '4-0, SECRET remark, 15-9' };

  await f.save(f.match, [], { ...notes, sets: [first, { home: 3, away: 2, games: '3-0, 3-2' }] });
  assert.deepEqual(await f.guest.list('/live'), [
    {
      matchId: id,
      state: 'playing',
      sets: [
        { home: 15, away: 9 },
        { home: 3, away: 2 },
      ],
      updatedAt: f.inDays(0),
    },
  ]);
  assert.doesNotMatch(await everything(), PRIVATE);
  assert.deepEqual(await f.guest.list(`/matches/${id}/runs`), []);
  assert.deepEqual((await f.guest.get(`/matches/${id}`)).sets, []);
  assert.deepEqual(await table(), tableBefore);

  await f.sign(f.match, [], { sets: [first, { home: 15, away: 2, games: '3-0, 3-2, 15-2' }] });
  assert.doesNotMatch(await everything(), PRIVATE);
  assert.deepEqual(await f.guest.list(`/matches/${id}/runs`), [
    {
      set: 2,
      scores: [
        [0, 0],
        [3, 0],
        [3, 2],
        [15, 2],
      ].map(([home, away]) => ({ home, away })),
    },
  ]);
});

test('a score is live for two hours from when it last moved, whatever else is edited', async t => {
  const f = await openLeague(t);
  await f.save(f.match, [[3, 1]]);
  f.setClock(minutes(f, 119));
  await f.save(f.match, [[3, 1]], { ballsUsed: 2 });
  assert.equal((await f.guest.list('/live'))[0].updatedAt, f.inDays(0));
  f.setClock(minutes(f, 121));
  assert.deepEqual(await liveIds(f), []);
  await f.save(f.match, [[4, 1]]);
  assert.deepEqual(await liveIds(f, `?competitionId=${f.league.id}`), [f.match.id]);
  assert.deepEqual(await liveIds(f, `?competitionId=${(await f.competition()).id}`), []);
});

test('an impossible, stopped, signed, reopened, awarded or annulled match is not live', async t => {
  const f = await openLeague(t);
  const ends = {
    impossible: match => f.save(match, [[51, 1]]),
    undone: match => f.save(match, []),
    stopped: ({ id }) => f.staff.patch(`/staff/matches/${id}`, { scheduledAt: f.inDays(7) }),
    signed: match => f.sign(match, HOME_WIN),
    async reopened(match) {
      await f.sign(match, HOME_WIN);
      await f.staff.post(`/staff/reports/${match.id}/reopen`, { reason: 'Check the score' });
      await f.save(match, [[5, 1]]);
    },
    awarded: ({ id }) => rule(f, { kind: 'award', matchId: id, winner: 'home' }),
    annulled: () => rule(f, { kind: 'withdrawal', teamId: f.away.id, results: 'annul' }),
  };
  for (const [name, end] of Object.entries(ends)) {
    const match = await f.schedule(f.league, f.home, f.away);
    await f.save(match, [[3, 1]]);
    assert.deepEqual(await liveIds(f), [match.id], name);
    await end(match);
    assert.deepEqual(await liveIds(f), [], name);
  }
});

test('a point changes the ETag of the live scores and no other, and a result changes their edition', async t => {
  const f = await openLeague(t);
  await f.save(f.match, [[1, 0]]);
  const paths = ['/live', '/matches', '/competitions', `/competitions/${f.league.id}/standings`];
  const first = await Promise.all(paths.map(path => f.guest.send('GET', path)));
  const askAgain = async (path, index) =>
    (await f.guest.send('GET', path, undefined, { 'if-none-match': first[index].headers.etag }))
      .status;
  assert.deepEqual(await Promise.all(paths.map(askAgain)), [304, 304, 304, 304]);
  await f.save(f.match, [[2, 0]]);
  assert.deepEqual(await Promise.all(paths.map(askAgain)), [200, 304, 304, 304]);

  const zipped = await f.app.inject({ url: '/live', headers: { 'accept-encoding': 'gzip' } });
  assert.equal(JSON.parse(gunzipSync(zipped.rawPayload)).edition, first[0].body.edition);
  await f.sign(f.match, HOME_WIN);
  assert.notEqual((await f.guest.get('/live')).edition, first[0].body.edition);
});

test('a starting score is no point, nothing below it is signed, and extra timeouts block nothing', async t => {
  const f = await openLeague(t);
  const format = { ...presetFormat('Escala i corda'), startScore: 15, timeoutsPerSet: 0 };
  await refused(f.competition('league', { format: { ...format, startScore: 60 } }), 422);
  const league = await f.competition('league', { format });
  const match = await f.schedule(league, await f.team(league, 'A'), await f.team(league, 'B'));
  await f.save(match, [[15, 15]]);
  assert.equal((await f.guest.get(`/matches/${match.id}`)).status, 'scheduled');
  await refused(f.sign(match, [[60, 10]]), 422);
  const timeouts = [{ teamId: match.homeTeamId, set: 1 }];
  assert.equal((await f.sign(match, [[60, 15]], { timeouts })).status, 'signed');
});

test('earlier meetings are those of the same sides in the same category, latest first', async t => {
  const f = await openLeague(t);
  async function played(competition, home, away, days) {
    const match = await f.schedule(competition, home, away, { scheduledAt: f.inDays(days) });
    await f.sign(match, AWAY_WIN);
    return match.id;
  }
  async function playedElsewhere(category) {
    const other = await f.competition('league', { category });
    const namesake = ({ name, clubId }) => f.team(other, name, { clubId });
    return played(other, await namesake(f.home), await namesake(f.away), -30);
  }
  const expected = [await played(f.league, f.away, f.home, -7), await playedElsewhere('Senior')];
  await playedElsewhere('Veteran');
  await played(f.league, f.home, f.third, -3);
  await played(f.league, f.home, f.away, 30);
  const meetings = await f.guest.list(`/matches/${f.match.id}/meetings`);
  assert.deepEqual(
    meetings.map(({ id }) => id),
    expected,
  );
});

test('a Valencian match is live at its starting score from the first quinze, until that is undone', async t => {
  const f = await openLeague(t);
  const format = { ...presetFormat('Escala i corda'), startScore: 15 };
  const league = await f.competition('league', { format });
  const match = await f.schedule(league, await f.team(league, 'A'), await f.team(league, 'B'));
  for (const each of [match, f.match]) await f.save(each, [], { startedAt: f.inDays(0) });
  assert.deepEqual(
    (await f.guest.list('/live')).map(({ sets }) => sets),
    [[{ home: 15, away: 15 }]],
  );
  await f.save(match, [], { startedAt: null });
  assert.deepEqual(await liveIds(f), []);
  assert.equal((await f.guest.get(`/matches/${match.id}`)).status, 'scheduled');
});

test('a run of points that goes on past the end of its set is not public', async t => {
  const f = await openLeague(t);
  const sets = ['0-2, 15-2, 15-3', '0-2, 15-2'].map(games => ({ home: 15, away: 3, games }));
  await f.sign(f.match, [], { sets });
  assert.deepEqual(await f.guest.list(`/matches/${f.match.id}/runs`), []);
});
