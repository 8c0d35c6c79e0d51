// Random corrections to a league and its play-offs, against a calculation that shares no code with the server.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { timeIn } from '../../../services/calendar.js';
import { refused } from '../../../testing/checks.js';
import { TOWNS, openTownLeague } from '../../../testing/playOffs.js';
import { openFederation } from '../../../testing/standIn.js';

const NAMES = TOWNS.slice(0, 5);
const LEAGUE_MATCHES = 10;
const TIES = [0, 1, 2, 3];

const sameTeams = (one, other) => String(one.toSorted()) === String(other.toSorted());

/** The teams by place, with undefined where a place is shared or a result is missing. */
function placesAfter(results) {
  if (!results.every(Boolean)) return [];
  const worth = Object.fromEntries(NAMES.map(name => [name, 0]));
  for (const { winner, loser, points } of results) {
    worth[winner] += 1000 + 15 - points;
    worth[loser] -= 15 - points;
  }
  const isAlone = name => NAMES.filter(other => worth[other] === worth[name]).length === 1;
  return NAMES.toSorted((a, b) => worth[b] - worth[a]).map(name =>
    isAlone(name) ? name : undefined,
  );
}

/** The sides of the semi-finals, the match for third place and the final, or null if a result contradicts them. */
function sidesAfter(results) {
  const [first, second, third, fourth] = placesAfter(results.slice(0, LEAGUE_MATCHES));
  const played = results.slice(LEAGUE_MATCHES);
  const pairs = [
    [first, fourth],
    [second, third],
    [played[0]?.loser, played[1]?.loser],
    [played[0]?.winner, played[1]?.winner],
  ];
  if (pairs.some((pair, tie) => played[tie] && !sameTeams(pair, played[tie].sides))) return null;
  return pairs.map((pair, tie) => played[tie]?.sides ?? pair);
}

/** The teams that have a claim on a tie: each keeps it until another has taken its side. */
function claimsAfter(claims, sides) {
  const crossed = sides.some((name, side) => name && name === claims[1 - side]);
  return sides.map((name, side) => name ?? claims[crossed ? 1 - side : side]);
}

function assertTrue(notice, name, sides, claims) {
  const said = `${name} was last told "${notice?.title}: ${notice?.body}" of ${sides}`;
  if (!claims.includes(name))
    return assert.ok(!notice || notice.title === 'No longer your match', said);
  if (!sides.includes(name)) return assert.equal(notice?.title, 'Your place is in doubt', said);
  const [home, away] = sides.map(side => side ?? '(1st|2nd|3rd|4th|Winner|Loser)[^·]*');
  assert.match(notice?.body ?? '', new RegExp(`(^|is now )${home} v ${away} · `), said);
  assert.doesNotMatch(notice.title, /No longer|Your place|called off/, said);
}

async function correctAtRandom(f, steps, tally) {
  const c = await openTownLeague(f, NAMES);
  const ties = await c.addPlayOffs();
  const matches = [...(await c.matches()), ...ties];
  // Each tie has a day of its own, by which its notices are known.
  const times = [];
  for (const [tie, { id }] of ties.entries()) {
    await f.staff.patch(`/staff/matches/${id}`, { scheduledAt: f.inDays(30 + tie) });
    times.push(timeIn(f.app.services.settings.timeZone, f.inDays(30 + tie)));
  }
  let results = matches.map(() => null);
  let [sides, claims] = [sidesAfter(results), sidesAfter(results)];
  const [rulings, latest, prepared] = [[], new Map(), new Set()];

  /** Every other match has a paper result, and the rest a signed report. */
  async function send(index, match, result) {
    if (index % 2) return result ? c.sign(match, result.winner, result.points) : c.withdraw(match);
    if (!result) return c.revoke(rulings[index]);
    rulings[index] = await c.enterResult(
      match,
      result.winner,
      result.points,
      results[index] && rulings[index],
    );
  }

  async function checkNotices(before, corrected, isOneStep) {
    for (const name of NAMES) {
      const news = await c.newsFor(c.teams[name].delegate);
      for (const tie of TIES) {
        const own = news.filter(
          ({ key, body }) => key.startsWith('match.') && body.includes(times[tie]),
        );
        assert.ok(own.length < 2, `${name} got ${own.length} notices of one change`);
        if (own.length) latest.set(name + tie, own[0]);
        assertTrue(latest.get(name + tie), name, sides[tie], claims[tie]);
      }
      const isUntouched = TIES.every(
        tie =>
          String(before.sides[tie]) === String(sides[tie]) ||
          ![...before.claims[tie], ...claims[tie]].includes(name),
      );
      if (!isOneStep || !isUntouched) continue;
      tally.quiet++;
      const isOfOwnResult = ({ key }) =>
        corrected.includes(name) && /^(result|report|ruling)\./.test(key);
      assert.deepEqual(
        news.filter(notice => !isOfOwnResult(notice)),
        [],
        `${name} was disturbed`,
      );
    }
  }

  async function checkLineups(before) {
    for (const tie of TIES) {
      const { homeName, awayName } = await c.read(ties[tie]);
      assert.deepEqual([homeName ?? undefined, awayName ?? undefined], sides[tie]);
      for (const name of NAMES) if (!claims[tie].includes(name)) prepared.delete(name + tie);
      for (const name of sides[tie].filter(Boolean)) {
        const has = prepared.has(name + tie);
        assert.deepEqual(await c.prepared(name, ties[tie]), [has, has], `${name} in tie ${tie}`);
        if (has && !before.sides[tie].includes(name)) tally.returned++;
        if (!has) await c.prepare(name, ties[tie]);
        prepared.add(name + tie);
      }
    }
  }

  async function apply(index, outcome) {
    const match = await c.read(matches[index]);
    const pair = [match.homeName, match.awayName];
    if (!pair.every(Boolean) || (!outcome && !results[index])) return;
    const result = outcome && {
      sides: pair,
      winner: pair[outcome.winner],
      loser: pair[1 - outcome.winner],
      points: outcome.points,
    };
    const next = results.with(index, result);
    if (!sidesAfter(next)) {
      tally.refused++;
      return refused(send(index, match, result), 409, /already has a result/);
    }
    await send(index, match, result);
    const [before, isOneStep] = [{ sides, claims }, Boolean(result && results[index])];
    results = next;
    sides = sidesAfter(results);
    claims = claims.map((own, tie) => claimsAfter(own, sides[tie]));
    await checkNotices(before, pair, isOneStep);
    await checkLineups(before);
  }

  for (const [index, match] of matches.slice(0, LEAGUE_MATCHES).entries()) {
    const pair = [match.homeName, match.awayName];
    const [winner, loser] = pair.toSorted();
    const result = { sides: pair, winner, loser, points: index };
    await send(index, match, result);
    results[index] = result;
  }
  const empty = { sides, claims };
  [sides, claims] = [sidesAfter(results), sidesAfter(results)];
  await checkNotices(empty, [], false);
  await checkLineups(empty);

  for (const { index, outcome, how } of steps) {
    for (const name of NAMES) await c.newsFor(c.teams[name].delegate);
    if (how !== 'one step') await apply(index, null);
    if (how !== 'take back' || index < LEAGUE_MATCHES) await apply(index, outcome);
  }
}

const step = fc.record({
  index: fc.oneof(
    { arbitrary: fc.nat(LEAGUE_MATCHES - 1), weight: 3 },
    { arbitrary: fc.constantFrom(...TIES).map(tie => LEAGUE_MATCHES + tie), weight: 2 },
  ),
  outcome: fc.record({ winner: fc.nat(1), points: fc.nat(13) }),
  how: fc.constantFrom('one step', 'two steps', 'take back'),
});

test('after any corrections, notices are true, lineups are kept, and nobody else is disturbed', async t => {
  const f = await openFederation(t);
  const tally = { quiet: 0, returned: 0, refused: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 16, maxLength: 16 }), steps =>
      correctAtRandom(f, steps, tally),
    ),
    { seed: 2027, numRuns: 4, unbiased: true, endOnFailure: true },
  );
  for (const [what, count] of Object.entries(tally))
    assert.ok(count, `no case of "${what}" came up`);
});
