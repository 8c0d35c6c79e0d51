// Two officials can work on one report. Their edits are combined, and told apart, by section.
import { SIDES } from '../match/formats.js';
import { gamesEntries, isWithin, spellScore } from '../match/games.js';
import { sideOf, teamIdsOf } from '../match/matches.js';
import { substitutionsHold } from './checks.js';
import { contentOf } from './content.js';
import { ofTeam } from './starters.js';

const same = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The entries that `others` lacks. One that is there twice must be in `others` twice. */
function without(entries, others) {
  const left = [...others];
  return entries.filter(entry => {
    const index = left.findIndex(other => same(entry, other));
    if (index >= 0) left.splice(index, 1);
    return index < 0;
  });
}

// A section can be `read` from a content and `write`s the fields that put a value in one. Of an edit
// from one value to the next, `work` is what its official put in. `lost` is what a value lacks of
// such work, or null, and `restore` puts that back. One that can `join` two changed values gives the
// result, or null if they clash.

const fields = (...names) => ({
  read: content => Object.fromEntries(names.map(name => [name, content[name]])),
  write: value => value,
  work: (_, after) => after,
  lost: (work, value) => (same(work, value) ? null : work),
  restore: lost => lost,
});

/** `areRivals` tells two new entries that cannot both be true. Two equal ones are one, noted twice. */
const list = (name, areRivals = () => false) => ({
  join(began, reached, own, other, typed) {
    const arrived =
      !without(without(reached, began), other).length && !same(without(reached, began), []);
    const base = arrived ? reached : began;
    const [ownNew, otherNew] = [own, other].map(value => without(value, base));
    const [ownGone, otherGone] = [own, other].map(value => without(base, value));
    const [onlyOwn, onlyOther] = [without(ownNew, otherNew), without(otherNew, ownNew)];
    const bothChanged =
      without(ownGone, otherGone).length < ownGone.length && onlyOwn.length + onlyOther.length > 0;
    if (bothChanged || onlyOwn.some(one => onlyOther.some(each => areRivals(one, each))))
      return null;
    const kept = without(own, without(otherGone, ownGone));
    return [...typed.filter((_, index) => kept.includes(own[index])), ...onlyOther];
  },
  read: content => content[name],
  write: value => ({ [name]: value }),
  work: (before, after, earlier = []) => [
    ...without(earlier, without(before, after)),
    ...without(after, before),
  ],
  lost: (work, value) => (without(work, value).length ? without(work, value) : null),
  restore: (lost, value) => [...value, ...without(lost, value)],
});

const startersOf = side => ({
  ...fields(),
  read: (content, match) => ofTeam(content.starters, sideOf(match, side).teamId),
  write: (value, content, match) => ({
    starters: teamIdsOf(match).flatMap((teamId, index) =>
      SIDES[index] === side ? value : ofTeam(content.starters, teamId),
    ),
  }),
  lost: (work, value) => (without(work, value).length ? work : null),
});

/** Scoring on from another official's score takes nothing from it. */
const continues = (earlier, set = { home: 0, away: 0 }) =>
  isWithin(earlier, set) &&
  gamesEntries(earlier.games).every(
    (entry, index, all) =>
      entry === gamesEntries(set.games)[index] ||
      (index === all.length - 1 && entry === spellScore(earlier)),
  );

const time = field => ({
  ...fields(field),
  lost: (work, value) => (work[field] && work[field] !== value[field] ? work : null),
});

const TIMES = ['start', 'end'];
const PLAYERS = ['homeStarters', 'awayStarters', 'substitutions'];

const SECTIONS = {
  score: {
    ...fields('sets'),
    lost: (work, { sets }) => (work.sets.every((set, i) => continues(set, sets[i])) ? null : work),
  },
  start: time('startedAt'),
  end: time('endedAt'),
  ending: fields('ending', 'winner'),
  homeStarters: startersOf('home'),
  awayStarters: startersOf('away'),
  substitutions: list('substitutions', (a, b) => a.outId === b.outId || a.inId === b.inId),
  timeouts: list('timeouts'),
  balls: {
    ...fields('ballsUsed', 'ballsBroken'),
    lost: (work, value) => (Object.keys(work).every(key => work[key] <= value[key]) ? null : work),
  },
  incidents: list('incidents'),
};

export const SECTION_NAMES = Object.keys(SECTIONS);

const written = (content, name, value, match) => ({
  ...content,
  ...SECTIONS[name].write(value, content, match),
});

/** The content with the named sections as they are in `source`. */
export const withSections = (content, source, names, match) =>
  names.reduce(
    (result, name) => written(result, name, SECTIONS[name].read(contentOf(source), match), match),
    content,
  );

/**
 * Combines `mine` and `theirs`, which both began from `base`. `sent` is an earlier state of mine
 * that theirs may have been made from. Gives the `content`, which stays mine in the sections that
 * both changed differently, and the names of those, the `clashes`.
 */
export function combine({ base, sent = base, mine, theirs }, match) {
  const versions = [base, sent, mine, theirs].map(contentOf);
  let content = mine;
  const clashes = [];
  for (const [name, { read, join }] of Object.entries(SECTIONS)) {
    const [began, reached, own, other] = versions.map(version => read(version, match));
    if ([own, began, reached].some(value => same(value, other))) continue;
    const value = same(own, began) ? other : join?.(began, reached, own, other, read(mine, match));
    if (value) content = written(content, name, value, match);
    else clashes.push(name);
  }
  if (substitutionsHold(mine, match) && !substitutionsHold(content, match))
    return {
      content: withSections(content, mine, PLAYERS, match),
      clashes: [...clashes, ...PLAYERS],
    };
  // A time alone is not worth holding up a live score for. Mine stays, and the other official is told.
  return { content, clashes: clashes.every(name => TIMES.includes(name)) ? [] : clashes };
}

/**
 * Follows whose work a save takes away. `ledger` maps each official's id to their `work` and to what
 * they have had `overruled`, both by section. Gives the next `ledger`, and the `overruledIds`.
 */
export function recordSave(ledger, { before, after, match, by, revision }) {
  const next = JSON.parse(JSON.stringify({ [by]: { work: {}, overruled: {} }, ...ledger }));
  const overruledIds = new Set();
  for (const [name, section] of Object.entries(SECTIONS)) {
    const [old, value] = [before, after].map(content => section.read(contentOf(content), match));
    if (same(old, value)) continue;
    for (const [userId, { work, overruled }] of Object.entries(next)) {
      if (overruled[name] && !section.lost(overruled[name].value, value)) delete overruled[name];
      if (userId === by) work[name] = section.work(old, value, work[name]);
      const lost = userId !== by && work[name] && section.lost(work[name], value);
      if (!lost) continue;
      overruled[name] = {
        by,
        revision,
        value: section.restore(lost, overruled[name]?.value ?? []),
      };
      work[name] = lost === work[name] ? undefined : without(work[name], lost);
      overruledIds.add(userId);
    }
  }
  return { ledger: next, overruledIds: [...overruledIds] };
}

/** The content with an official's overruled `value` of a `section` put back. */
export function restored(content, { section, value }, match) {
  const { read, restore } = SECTIONS[section];
  return written(content, section, restore(value, read(content, match)), match);
}

/** Whether the content still lacks it. */
export function isStillLost(content, { section, value }, match) {
  const { read, lost } = SECTIONS[section];
  return Boolean(lost(value, read(contentOf(content), match)));
}
