// Each check gives `{path: message}`, empty when all is well. `match` needs the two team ids.
import { t, tn } from '../language.js';
import { LIMITS } from '../limits.js';
import {
  SIDES,
  maxSets,
  setEnd,
  setState,
  setTarget,
  startScoreOf,
  winnerOnSets,
} from '../match/formats.js';
import { isWithin, runOfPoints, spellScore } from '../match/games.js';
import { teamIdsOf } from '../match/matches.js';
import { ENTRY_LISTS, hasPoint, inPlayOrder } from './content.js';

const isCount = (value, most) => Number.isInteger(value) && value >= 0 && value <= most;

const TOO_MANY = {
  substitutions: limit => t('A report holds at most {{limit}} substitutions.', { limit }),
  timeouts: limit => t('A report holds at most {{limit}} timeouts.', { limit }),
  incidents: limit => t('A report holds at most {{limit}} incidents.', { limit }),
};
const IN_UNPLAYED_SET = {
  substitutions: set => t('Set {{set}} was not played, so it has no substitutions.', { set }),
  timeouts: set => t('Set {{set}} was not played, so it has no timeouts.', { set }),
};

/** One check made of several, which keeps the first message for each path. */
const allOf = checks => (content, format, match) => {
  const errors = {};
  for (const check of checks)
    for (const [path, message] of check(content, format, match)) errors[path] ??= message;
  return errors;
};

function* scoreFaults({ sets }, format) {
  if (sets.length > maxSets(format))
    yield [
      'sets',
      tn(
        maxSets(format),
        'This format has at most {{count}} set.',
        'This format has at most {{count}} sets.',
      ),
    ];
  for (const [index, set] of sets.entries()) {
    const path = `sets.${index}`;
    if (!SIDES.every(side => isCount(set[side], LIMITS.score)))
      yield [path, t('A score must be a whole number from 0 to {{most}}.', { most: LIMITS.score })];
    if (SIDES.some(side => set[side] % format.step))
      yield [path, t('Scores go up in steps of {{step}}.', { step: format.step })];
    if (set.games?.length > LIMITS.games)
      yield [path, t('Games can have at most {{limit}} characters.', { limit: LIMITS.games })];
  }
}

function* ballFaults({ ballsUsed, ballsBroken }) {
  if (!isCount(ballsUsed, LIMITS.balls))
    yield [
      'ballsUsed',
      t('Balls used must be a whole number from 0 to {{most}}.', { most: LIMITS.balls }),
    ];
  if (!isCount(ballsBroken, LIMITS.balls))
    yield [
      'ballsBroken',
      t('Balls broken must be a whole number from 0 to {{most}}.', { most: LIMITS.balls }),
    ];
  if (ballsBroken > ballsUsed)
    yield ['ballsBroken', t('Balls broken cannot be more than balls used.')];
}

function* entryFaults(content, format, match) {
  for (const list of ENTRY_LISTS) {
    if (content[list].length > LIMITS.reportEntries)
      yield [list, TOO_MANY[list](LIMITS.reportEntries)];
  }
  for (const list of ['substitutions', 'timeouts']) {
    for (const [index, { teamId, set }] of content[list].entries()) {
      if (!teamIdsOf(match).includes(teamId))
        yield [`${list}.${index}`, t('This team is not in the match.')];
      if (!isCount(set - 1, maxSets(format) - 1))
        yield [
          `${list}.${index}`,
          t('The set must be from 1 to {{most}}.', { most: maxSets(format) }),
        ];
    }
  }
  for (const [index, { minute, text }] of content.incidents.entries()) {
    const path = `incidents.${index}`;
    if (!isCount(minute, LIMITS.minute))
      yield [
        path,
        t('The minute must be a whole number from 0 to {{most}}.', { most: LIMITS.minute }),
      ];
    if (text.length > LIMITS.incidentText)
      yield [
        path,
        t('An incident can have at most {{limit}} characters.', { limit: LIMITS.incidentText }),
      ];
  }
}

function* playerFaults({ starters, substitutions }, format, match) {
  const teamOf = new Map();
  for (const [index, { teamId, userId }] of starters.entries()) {
    if (!teamIdsOf(match).includes(teamId))
      yield [`starters.${index}`, t('This team is not in the match.')];
    if (teamOf.has(userId))
      yield [`starters.${index}`, t('A player starts once, for one side only.')];
    teamOf.set(userId, teamId);
  }
  for (const teamId of teamIdsOf(match)) {
    if (starters.filter(each => each.teamId === teamId).length > format.playersPerSide) {
      yield [
        'starters',
        tn(
          format.playersPerSide,
          'A side has at most {{count}} starter.',
          'A side has at most {{count}} starters.',
        ),
      ];
    }
  }

  const onCourt = new Set(teamOf.keys());

  for (const [index, { teamId, outId, inId }] of inPlayOrder(substitutions)) {
    const path = `substitutions.${index}`;
    if (!onCourt.has(outId) || teamOf.get(outId) !== teamId)
      yield [path, t('The player going off is not on court for this side.')];
    if ((teamOf.get(inId) ?? teamId) !== teamId) yield [path, t('Nobody can play for both sides.')];
    if (onCourt.has(inId)) yield [path, t('The player coming on is already on court.')];
    onCourt.delete(outId);
    onCourt.add(inId);
    teamOf.set(inId, teamId);
  }
}

function unfinished(format, index) {
  const [number, target] = [index + 1, setTarget(format, index)];
  return format.winBy > 1
    ? t('Set {{number}} is not finished: it is played to {{target}}, with a lead of {{lead}}.', {
        number,
        target,
        lead: format.winBy * format.step,
      })
    : t('Set {{number}} is not finished: it is played to {{target}}.', { number, target });
}

/** Scores that no run of play can reach. */
function* impossibleSets({ sets }, format) {
  for (const [index, set] of sets.entries()) {
    const [path, number] = [`sets.${index}`, index + 1];
    const state = setState(format, index, set);
    if (winnerOnSets(format, sets.slice(0, index)))
      yield [path, t('Set {{number}} comes after the match was won.', { number })];
    if (Math.min(set.home, set.away) < startScoreOf(format))
      yield [path, t('Each side starts a set with {{score}}.', { score: startScoreOf(format) })];
    if (state === 'overrun')
      yield [
        path,
        t('Set {{number}} ends when a side reaches {{score}}.', {
          number,
          score: setEnd(format, index, set),
        }),
      ];
    if (state === 'open' && hasPoint({ sets: sets.slice(index + 1) }, format))
      yield [path, unfinished(format, index)];
  }
}

function* contradictions({ sets, startedAt, endedAt }) {
  for (const [index, set] of sets.entries()) {
    const last = runOfPoints(set.games)?.pop();
    if (last && !isWithin(last, set))
      yield [
        `sets.${index}`,
        t('The games end at {{gamesScore}}, but the set is {{setScore}}.', {
          gamesScore: spellScore(last),
          setScore: spellScore(set),
        }),
      ];
  }
  if (startedAt && endedAt && endedAt < startedAt)
    yield ['endedAt', t('The match cannot end before it starts.')];
}

function* setGaps({ sets, ending }, format) {
  if (ending === 'walkover') return;
  for (const [index, set] of sets.entries()) {
    const stopped = ending === 'retired' && index === sets.length - 1;
    if (setState(format, index, set) === 'open' && !stopped)
      yield [`sets.${index}`, unfinished(format, index)];
  }
}

function* endingGaps({ ending, winner, sets, starters }, format, match) {
  if (ending === 'walkover') {
    if (sets.length) yield ['sets', t('A walkover has no sets. Remove them.')];
    return;
  }
  const won = winnerOnSets(format, sets);
  if (ending === 'played' && !won)
    yield [
      'sets',
      tn(format.setsToWin, 'One side must win {{count}} set.', 'One side must win {{count}} sets.'),
    ];
  if (ending === 'retired' && won)
    yield ['ending', t('The match was won on court, so it is not a retirement.')];
  if (ending === 'retired' && !winner) yield ['winner', t('Say which side wins by retirement.')];
  if (teamIdsOf(match).some(teamId => !starters.some(each => each.teamId === teamId))) {
    yield ['starters', t('Each side needs at least one starter.')];
  }
}

function* entryGaps(content, format) {
  const { ending, sets } = content;
  // A side may retire between sets, after a timeout booked to the set that never began.
  const betweenSets =
    ending === 'retired' && sets.every((set, index) => setState(format, index, set) === 'finished');
  for (const list of ['substitutions', 'timeouts']) {
    for (const [index, { set }] of content[list].entries()) {
      if (set > sets.length + Number(betweenSets))
        yield [`${list}.${index}`, IN_UNPLAYED_SET[list](set)];
    }
  }
  for (const [index, { text }] of content.incidents.entries()) {
    if (!text.trim()) yield [`incidents.${index}`, t('Describe the incident, or remove it.')];
  }
}

const TO_STORE = [scoreFaults, ballFaults, entryFaults, playerFaults];
const AS_TYPED = [...TO_STORE, impossibleSets, contradictions];

/** What keeps the server from storing a draft. */
export const draftErrors = allOf(TO_STORE);

/** All that is wrong however the report goes on, to be shown as it is typed. An incomplete one has none. */
export const typingErrors = allOf(AS_TYPED);

/** What stands between a report and its signature. */
export const signingErrors = allOf([...AS_TYPED, setGaps, endingGaps, entryGaps]);

export const isPossibleScore = (content, format) => impossibleSets(content, format).next().done;
