import { isForTitle } from '../competition/qualifying.js';
import { stageTitle } from '../competition/stageText.js';
import { signed } from '../competition/tableText.js';
import { pointDifference, setDifference } from '../competition/tiebreaks.js';
import { marked, t, tn } from '../language.js';
import { teamIdsOf } from '../match/matches.js';

const COLUMNS = [
  {
    head: marked('P|played, in a table'),
    spoken: number => t('played {{number}}|matches', { number }),
    width: 22,
    tone: 'bright',
    of: row => row.played,
  },
  {
    head: marked('W|won, in a table'),
    spoken: number => t('won {{number}}|matches', { number }),
    width: 22,
    tone: 'good',
    of: row => row.won,
  },
  {
    head: marked('L|lost, in a table'),
    spoken: number => t('lost {{number}}|matches', { number }),
    width: 22,
    tone: 'bad',
    of: row => row.lost,
  },
  {
    head: marked('SD|set difference, in a table'),
    spoken: number => t('set difference {{number}}', { number }),
    needsSets: true,
    width: 28,
    tone: 'muted',
    of: row => signed(setDifference(row)),
  },
  {
    head: marked('PD|points difference, in a table'),
    spoken: number => t('points difference {{number}}|points scored', { number }),
    width: 35,
    tone: 'muted',
    of: row => signed(pointDifference(row)),
  },
  {
    head: marked('Pts|points, in a table'),
    spoken: number => t('points {{number}}|in a table', { number }),
    width: 29,
    tone: 'brand',
    kind: 'strong',
    of: row => row.points,
  },
];

export const hasSets = ({ format }) => format.setsToWin > 1;
export const columnsOf = table => COLUMNS.filter(column => !column.needsSets || hasSets(table));

export const entrantHead = row => (row.playerId ? t('Player') : t('Team'));

export const placeOf = (row, table) => (table.rows.some(each => each.played) ? row.place : '–');

/** Only a stage that leads to the title is good news. */
export const toneOf = stage => (isForTitle(stage) ? 'good' : 'muted');

export const MOVE_TONES = { promoted: 'good', relegated: 'bad' };

/** The `tone` of a row's edge, `faded` while its place may yet lead nowhere. Null if it has none. */
export function edgeOfRow({ prospect, move }) {
  if (prospect) return { tone: toneOf(prospect.stage), faded: prospect.sure === 'maybe' };
  return move ? { tone: MOVE_TONES[move.move], faded: move.shared } : null;
}

export const playsNext = stage => t('Plays next in {{stage}}', { stage: stageTitle(stage) });

export const qualifiedLine = stage =>
  isForTitle(stage) ? t('Through to {{stage}}', { stage: stageTitle(stage) }) : playsNext(stage);

/** The numbers of the footnotes that name a team. */
export const footnotesOf = (rulings, teamId) =>
  rulings
    .flatMap((ruling, index) =>
      [ruling.teamId, ruling.byTeamId, ...teamIdsOf(ruling), ...(ruling.teamIds ?? [])].includes(
        teamId,
      )
        ? index + 1
        : [],
    )
    .join(', ');

/** What a row says of the rulings on its team. Empty if there are none. */
export const rulingMarks = ({ withdrawn, deducted }, footnotes) =>
  [
    withdrawn && t('Withdrawn|team'),
    deducted > 0 &&
      tn(deducted, '{{count}} point deducted', '{{count}} points deducted|in a table'),
    footnotes && t('Ruling {{footnotes}}', { footnotes }),
  ]
    .filter(Boolean)
    .join(' · ');
