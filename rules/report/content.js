// A report's content is what its officials write:
//
// - `ending` (one of ENDINGS) and, unless it was played out, the `winner`: 'home', 'away' or null
// - `starters`: `{teamId, userId}`, and `substitutions`: `{teamId, outId, inId, set}`
// - `sets`: `{home, away, games}`, and when play `startedAt` and `endedAt`, or null
// - `timeouts`: `{teamId, set}`, `incidents`: `{minute, text}`, `ballsUsed` and `ballsBroken`
//
// Each substitution, timeout and incident also has an `id`, which never changes.
import { startScoreOf } from '../match/formats.js';

export const ENDINGS = ['played', 'retired', 'walkover'];

export const ENTRY_LISTS = ['substitutions', 'timeouts', 'incidents'];

export const emptyContent = () => ({
  ending: 'played',
  winner: null,
  starters: [],
  sets: [],
  startedAt: null,
  endedAt: null,
  substitutions: [],
  timeouts: [],
  ballsUsed: 0,
  ballsBroken: 0,
  incidents: [],
});

const digest = text =>
  [...text].reduce((sum, letter) => (sum * 33 + letter.codePointAt(0)) % 2 ** 32, 0).toString(36);

/**
 * An entry with no id, or with an earlier one's, gets one from what it says. So the server and a phone
 * give it the same.
 */
function withIds(entries, fieldsOf) {
  const given = entries.map(entry => entry.id);
  const taken = new Set(given);
  function freeId(stem, count = 1) {
    const id = `${stem}-${count}`;
    return taken.has(id) ? freeId(stem, count + 1) : taken.add(id) && id;
  }
  return entries.map((entry, index) => {
    const fields = fieldsOf(entry);
    const isOwn = entry.id && given.indexOf(entry.id) === index;
    return { id: isOwn ? entry.id : freeId(digest(JSON.stringify(fields))), ...fields };
  });
}

/** What officials write in a report, in one spelling and without its bookkeeping. */
export const contentOf = report => ({
  ending: report.ending,
  winner: report.ending === 'played' ? null : (report.winner ?? null),
  starters: report.starters.map(({ teamId, userId }) => ({ teamId, userId })),
  sets: report.sets.map(({ home, away, games }) => ({ home, away, games: (games ?? '').trim() })),
  startedAt: report.startedAt ?? null,
  endedAt: report.endedAt ?? null,
  substitutions: withIds(report.substitutions, ({ teamId, outId, inId, set }) => ({
    teamId,
    outId,
    inId,
    set,
  })),
  timeouts: withIds(report.timeouts, ({ teamId, set }) => ({ teamId, set })),
  ballsUsed: report.ballsUsed,
  ballsBroken: report.ballsBroken,
  incidents: withIds(report.incidents, ({ minute, text }) => ({ minute, text: text.trim() })),
});

export const sameContent = (a, b) =>
  a === b || JSON.stringify(contentOf(a)) === JSON.stringify(contentOf(b));

/** Whether anyone has scored. With a `format`, its starting score does not count. */
export const hasPoint = ({ sets }, format = {}) =>
  sets.some(set => Math.max(set.home, set.away) > startScoreOf(format));

/** Substitutions as `[index, substitution]`, by set and then as they were entered. */
export const inPlayOrder = substitutions =>
  [...substitutions.entries()].sort(([i, a], [j, b]) => a.set - b.set || i - j);

/** The ids of a team's players who are on court after the substitutions. */
export const onCourt = ({ starters, substitutions }, teamId) =>
  inPlayOrder(substitutions).reduce(
    (playing, [, { outId, inId }]) => playing.map(userId => (userId === outId ? inId : userId)),
    starters.filter(starter => starter.teamId === teamId).map(starter => starter.userId),
  );

/** Everyone who is listed as starting or coming on, once each, as `{teamId, userId, started}`. */
export function playersIn({ starters, substitutions }) {
  const players = new Map(
    starters.map(({ teamId, userId }) => [userId, { teamId, userId, started: true }]),
  );
  for (const { teamId, inId } of substitutions) {
    if (!players.has(inId)) players.set(inId, { teamId, userId: inId, started: false });
  }
  return [...players.values()];
}

export const teamCame = ({ ending, winner }, match, teamId) =>
  ending !== 'walkover' || match[`${winner}TeamId`] === teamId;

/** Those of them who are credited with the match: nobody of a side that did not come. */
export const whoPlayed = (content, match) =>
  playersIn(content).filter(({ teamId }) => teamCame(content, match, teamId));
