// The first HTML of each kind of shared link. These need the app's build, but no browser.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { openChampionship, openGroupsAndFinals } from '../server/testing/championship.js';
import { HOME_WIN, openLeague } from '../server/testing/checks.js';

const SHELL = fs.readFileSync(new URL('../mobile/dist/index.html', import.meta.url), 'utf8');
const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };
const unescaped = html => html.replace(/&(\w+|#39);/g, (_, name) => ENTITIES[name]);

/** A link's reply, with its Open Graph `tags`, the `words` that it shows, and the `replies` that it holds. */
async function open(f, path, headers = { 'accept-language': 'en' }, more = {}) {
  const {
    statusCode,
    headers: given,
    body,
  } = await f.app.inject({ url: `/app${path}`, headers, ...more });
  const [, drawn = '', replies = '{}'] =
    body.match(/<div id="shared">(.*)<script [^>]*id="shared-replies">(.*?)<\/script>/s) ?? [];
  const tags = [...body.matchAll(/property="og:(\w+)" content="([^"]*)"/g)];
  return {
    statusCode,
    headers: given,
    body,
    tags: Object.fromEntries(tags.map(([, name, value]) => [name, unescaped(value)])),
    words: unescaped(drawn.replace(/(\s*<[^>]*>\s*)+/g, ' ')).trim(),
    replies: JSON.parse(replies),
  };
}

test("a league's link holds its table, which is fresh after a signing", async t => {
  const f = await openLeague(t, { env: { FEDERATION_NAME: 'North' } });
  const path = `/competitions/${f.league.id}`;
  const { tags, words, headers, body, replies } = await open(f, path);
  assert.deepEqual(tags, {
    type: 'website',
    site_name: 'North',
    locale: 'en_GB',
    url: `${f.url}/app${path}`,
    title: 'First Division',
    description:
      'Haizpe: 1st, with 2 points; Ribalta: 3rd, with 0 points · Frontenis · Senior · 2027',
  });
  assert.match(
    words,
    /# Team P W L SD PD Pts 1 Haizpe 1 1 0 \+1 \+3 2 W 2 Aldapa 0 0 0 0 0 0 3 Ribalta/,
  );
  for (const [url, reply] of Object.entries(replies))
    assert.deepEqual(reply, await f.guest.get(url));
  assert.equal(Object.keys(replies).length, 4);
  assert.doesNotMatch(
    body,
    /rel="stylesheet"|<script(?![^>]* (async|type="(module|application\/json)"))/,
  );
  assert.match(headers['content-security-policy'], /script-src 'self';/);
  assert.deepEqual(
    [headers['cache-control'], headers.vary],
    ['no-cache', 'accept-language, accept-encoding'],
  );

  const zipped = await f.app.inject({ url: `/app${path}`, headers: { 'accept-encoding': 'gzip' } });
  assert.equal(String(gunzipSync(zipped.rawPayload)), body);
  const again = () => open(f, path, { 'accept-language': 'en', 'if-none-match': headers.etag });
  assert.equal((await again()).statusCode, 304);
  await f.sign(f.match, HOME_WIN);
  assert.match((await again()).words, /1 Aldapa 1 1 0 \+2 \+14 2/);
});

test("a link follows its stage and tab, and a cup's holds its results", async t => {
  const c = await openGroupsAndFinals(t);
  await c.play('AB AC BC', c.groups);
  const at = async query => (await open(c.f, `/competitions/${c.id}?${query}`)).words;
  assert.match(
    await at('stageId=gone&tab=a&tab=b'),
    /Group A .* A Through to Finals .* To Finals: 1st, 2nd\. Group B/,
  );
  assert.match(await at('tab=results'), /Round 1 Round 2 Round 3 Group A · Round/);
  assert.match(await at(`stageId=${c.finals.id}`), /Semi-finals .* 1st of Group B/);

  const cup = await openChampionship(t, 'WXYZ', {}, c.f);
  const page = () => open(c.f, `/competitions/${cup.id}`);
  assert.match((await page()).words, /Bracket Results Standings Rankings$/);
  await cup.stage('Cup', { entrants: cup.named('WXYZ') });
  await cup.play('WX');
  const { words, tags } = await page();
  assert.match(words, /Semi-finals .* W W 15 15 X X 5 5/);
  assert.match(tags.description, /^W v X: 15-5, 15-5 · /);
  assert.equal(
    (await open(c.f, `/ties/${(await cup.between('WX')).id}`)).tags.description,
    'W v X: 15-5, 15-5',
  );
  await cup.play('YZ YW');
  assert.match((await page()).tags.description, /^Champion: Y · /);
});

test("a match's link has its signed score, and never one in play", async t => {
  const f = await openLeague(t);
  const played = await open(f, `/matches/${f.played.id}`);
  assert.equal(played.tags.title, 'Haizpe v Ribalta: 15-12, 13-15, 10-8');
  assert.match(played.tags.description, /^First Division · Round 1 · Wed 3 Mar 2027, 11:00/);
  assert.match(played.words, /Haizpe Winner 2–1 Sets R Ribalta 15-12, 13-15, 10-8/);

  await f.save(f.match, [[13, 11]]);
  const playing = await open(f, `/matches/${f.match.id}`);
  assert.equal(playing.tags.title, 'Aldapa v Ribalta');
  assert.match(playing.words, /Aldapa v R Ribalta In progress Today, 17:00/);
});

test("a team's and a player's links have their figures, and nothing private", async t => {
  const f = await openLeague(t);
  await f.sign(f.match, HOME_WIN);
  const team = await open(f, `/teams/${f.home.id}`, { authorization: `Bearer ${f.staff.token}` });
  assert.deepEqual(
    [team.tags.title, team.tags.description],
    ['Aldapa', 'First Division · 1st, with 2 points · Played: 1 · Won: 1 · Lost: 0'],
  );
  assert.match(team.words, /100% of matches won .* 30 Points for 16 Points against .* Iñaki Peña/);
  const player = await open(f, `/players/${f.player.id}`);
  assert.equal(player.tags.title, 'Iñaki Peña');
  assert.match(player.tags.description, /Frontenis 2027 · Played: 1 · Won: 1 · Lost: 0$/);
  assert.match(player.words, /1 Played 1 Won 0 Lost/);
  for (const { body } of [team, player]) assert.ok(!body.includes(f.player.email));

  await f.staff.delete(`/staff/users/${f.player.id}`);
  for (const path of [`/players/${f.player.id}`, `/teams/${f.home.id}`, `/matches/${f.match.id}`])
    assert.doesNotMatch((await open(f, path)).body, /Iñaki/);
});

test("users' text stays text, and news has its picture", async t => {
  const f = await openLeague(t);
  const typed = `</script><x-y a="$&'">`;
  const league = await f.competition('league', { name: typed });
  const player = await f.member(typed);
  const team = await f.team(league, typed, { players: [player, await f.member('Ane')] });
  const match = await f.schedule(league, team, await f.team(league, 'Other'), { venue: typed });
  const news = await f.staff.post('/staff/news', {
    title: typed,
    body: `${typed}\n${'word '.repeat(99)}`,
    image: PIXEL,
  });
  for (const [kind, { id }] of Object.entries({
    competitions: league,
    teams: team,
    players: player,
    matches: match,
    news,
  })) {
    const { body, words, tags, replies } = await open(f, `/${kind}/${id}`);
    assert.ok(!body.includes('<x-y'), kind);
    assert.ok(words.includes(typed) && tags.title.includes(typed), kind);
    assert.ok(JSON.stringify(replies).includes('</script><x-y'), kind);
  }
  const { tags } = await open(f, `/news/${news.id}`);
  assert.equal(tags.description.length, 200);
  assert.ok(tags.image.startsWith(`${f.url}/news/images/`));
});

test("a link is in the reader's language, or for one who names none the federation's", async t => {
  const f = await openLeague(t, { env: { FEDERATION_LANGUAGE: 'eu' } });
  const etags = new Set();
  for (const [asked, language, word] of [
    ['en-GB', 'en', 'Standings'],
    ['es-MX,en;q=0.5', 'es', 'Clasificación'],
    ['eu', 'eu', 'Sailkapena'],
    ['fr', 'fr', 'Classement'],
    ['ca-ES-valencia', 'ca', 'Classificació'],
    ['de', 'en', 'Standings'],
    ['*', 'eu', 'Sailkapena'],
    [null, 'eu', 'Sailkapena'],
  ]) {
    const page = await open(
      f,
      `/competitions/${f.league.id}`,
      asked ? { 'accept-language': asked } : {},
    );
    assert.ok(page.words.includes(word) && page.body.includes(`<html lang="${language}">`), asked);
    etags.add(page.headers.etag);
  }
  assert.equal(etags.size, 5);
});

test('an unknown id, a failing read and any other address give the plain app', async t => {
  const f = await openLeague(t);
  f.fail(`GET /competitions/${f.league.id}/standings`, 409);
  for (const path of [
    ...['competitions', 'matches', 'ties', 'teams', 'players', 'news', 'constructor'].map(
      kind => `/${kind}/gone`,
    ),
    `/competitions/${f.league.id}`,
    `/competitions/${f.league.id}/pdf`,
    '/index.html',
  ]) {
    const { statusCode, body } = await open(f, path);
    assert.deepEqual([statusCode, body], [200, SHELL], path);
  }
});

test('a visitor is counted once, as opening the app, and a reply made afresh is their own miss', async t => {
  const f = await openLeague(t, { env: { RATE_LIMIT: '100' } });
  const from = (remoteAddress, path) => open(f, path, {}, { remoteAddress });
  const left = ({ headers }) => Number(headers['x-ratelimit-remaining']);
  const link = `/competitions/${f.league.id}`;
  assert.equal(left(await from('203.0.113.1', link)), 1999);
  const read = headers => f.app.inject({ url: link, remoteAddress: '203.0.113.1', headers });
  assert.equal(left(await read()), 1999);
  assert.equal(left(await read({ 'x-own-read': 'guess' })), 1998);

  for (let count = 0; count < 100; count++) await from('203.0.113.1', `/news/gone${count}`);
  const unread = `/teams/${f.home.id}`;
  assert.equal((await from('203.0.113.1', unread)).body, SHELL);
  assert.equal((await from('203.0.113.2', unread)).tags.title, 'Aldapa');
});
