// What a bracket's card says of its tie, in the room that it has.
import { sidesDown } from '@pelota/rules/competition/drawing/tree';
import { tieLine } from '@pelota/rules/competition/tieText';
import { messages, t } from '@pelota/rules/language';
import { otherSide } from '@pelota/rules/match/formats';
import { spellScore } from '@pelota/rules/match/games';
import { matchTitle, scoreLine } from '@pelota/rules/match/matches';
import { stateOf } from '@pelota/rules/match/state';
import { matchMark } from '@pelota/rules/screens/matchMark';
import { labelled } from '@pelota/rules/text/punctuation';
import { describeMatch } from '../../../components/match/describeMatch';
import { showShortDay, showTime } from '../../../utils/dates';
import { legsOf, matchInPlay, setsWonIn } from '../../matches/tie';

/** A narrower card gives each side its sets won, and has their scores in its head. */
export const WIDE_FROM = 220;
/** The usual width of a letter in a card's head, and what its margins take. */
const [LETTER, BESIDE] = [5.6, 20];

const fitsIn = (width, title, state) => (title + state).length * LETTER <= width - BESIDE;

const DECIDED_BY = messages({
  sets: 'On sets',
  points: 'On points|scored',
  ruling: 'By ruling',
  withdrawal: 'By withdrawal',
});

const seenBy = (side, score) => ({ home: score[side], away: score[otherSide(side)] });

/** A side that was replaced says so itself. */
function headOf(match, live, narrow) {
  const ruling = match.ending && match.ruling?.kind !== 'replacement' ? match.ruling : null;
  const mark = matchMark({ ...match, ruling }, live);
  const time = showTime(match.scheduledAt);
  if (!mark) return { title: !match.ending && time, tone: 'muted' };
  const when = narrow ? showShortDay(match.scheduledAt) : time;
  return !live && stateOf(match) === 'stopped'
    ? { ...mark, title: `${mark.title} · ${when}` }
    : mark;
}

function faceOfOne(stored, live, narrow) {
  const match = { ...stored, ...(live && { sets: live.sets }) };
  const head = headOf(stored, live, narrow);
  const summed = narrow && match.ending === 'played' && match.sets.length > 1;
  const sets = match.sets.map(set => seenBy(sidesDown(match)[0], set));
  return {
    label: `${match.round}, ${describeMatch(match, live)}`,
    head: { ...head, title: head.title || (summed && scoreLine({ sets })) },
    host: match.turned && 'home',
    scores: summed ? [setsWonIn(match.sets)] : match.sets,
  };
}

/** A tie's state without a name, for a card whose figures show who is ahead. */
function briefly({ decidedBy, totals, winner, level, scheduledAt }) {
  if (level) return t('Awaiting a ruling');
  if (!winner) return showTime(scheduledAt);
  const score = totals[decidedBy] && spellScore(seenBy(winner, totals[decidedBy]));
  return [DECIDED_BY[decidedBy], score].filter(Boolean).join(', ');
}

function faceOfSeveral(tie, live, width) {
  const [line, legs, next] = [tieLine(tie), legsOf(tie), matchInPlay(tie)];
  const mark = matchMark({ ...tie, ending: null }, live);
  const fits =
    line &&
    (fitsIn(width, String(tie.number ?? tie.round).padEnd(4), line) || (tie.ending && !tie.winner));
  const title = fits ? line : briefly(tie);
  const when = next && (mark?.title ?? showTime(next.scheduledAt));
  return {
    label: labelled(`${tie.round}, ${matchTitle(tie)}`, [line, when].filter(Boolean).join(', ')),
    head: mark ?? { title, tone: tie.level ? 'caution' : 'muted' },
    host: legs.find(leg => leg.matches.includes(next))?.host,
    scores: legs.length > 1 ? legs.flatMap(leg => leg.score ?? []) : [],
    wins: line ? tie.wins : null,
  };
}

/**
 * The card's spoken `label`, its `title` and `head`, any side to mark as the `host`, the columns of
 * `scores`, and any total of matches won. `match` is from `asMatch`.
 */
export function faceOf(match, live, width) {
  const narrow = width < WIDE_FROM;
  const face = match.matches ? faceOfSeveral(match, live, width) : faceOfOne(match, live, narrow);
  const crowded = match.matches && !fitsIn(width, match.round, face.head.title);
  // Under its round's heading, a card that is short of room needs only its number.
  // Who hosts can depend on who comes through.
  const host = match.home && match.away && face.host;
  return { ...face, host, title: ((narrow || crowded) && match.number) || match.round };
}
