import { messages, t, tn } from '../language.js';
import { matchName, outcomeLine, scoreLine, sideOf } from '../match/matches.js';

/** The fields that each kind of ruling needs, and those that it may have, with their defaults. */
export const RULING_KINDS = {
  award: { needs: ['matchId', 'winner'] },
  result: {
    needs: ['matchId'],
    defaults: { ending: 'played', winner: null, sets: [], starters: undefined },
  },
  deduction: { needs: ['teamId', 'points'] },
  withdrawal: { needs: ['teamId'], defaults: { results: 'keep' } },
  replacement: { needs: ['matchId', 'teamId', 'byTeamId'] },
  order: { needs: ['teamIds'] },
};

export const RULING_TITLES = messages({
  award: 'Awarded by the federation',
  result: 'Result entered by the federation',
  deduction: 'Points deducted',
  withdrawal: 'A team has withdrawn',
  replacement: 'A team was replaced',
  order: 'Order set by the federation',
});

/** A match that was played out is won by whoever took its last set. */
function winnerOfSets({ ending, sets }) {
  if (ending !== 'played') return null;
  return sets.at(-1).home > sets.at(-1).away ? 'home' : 'away';
}

const SENTENCES = {
  award: ruling =>
    ruling.winner
      ? t('{{match}} is awarded to {{name}}.', {
          match: matchName(ruling),
          name: sideOf(ruling, ruling.winner).name,
        })
      : t('{{match}} counts as lost by both.', { match: matchName(ruling) }),
  result: ruling =>
    t('The result of {{match}} is entered as {{score}}: {{outcome}}.', {
      match: matchName(ruling),
      score: scoreLine(ruling),
      outcome: outcomeLine({ ...ruling, winner: ruling.winner ?? winnerOfSets(ruling) }),
    }),
  deduction: ({ teamName: name, points }) =>
    tn(points, '{{name}} loses {{count}} point.', '{{name}} loses {{count}} points.|in a table', {
      name,
    }),
  withdrawal: ({ teamName: name, results }) =>
    results === 'annul'
      ? t('{{name}} has withdrawn, and its matches in the group do not count.', { name })
      : t('{{name}} has withdrawn, and loses what it had left to play by walkover.', { name }),
  replacement: ({ teamName: name, byTeamName }) =>
    t('{{replacement}} takes the place of {{name}}.', { replacement: byTeamName, name }),
  order: ({ teamNames, decidesTie }) =>
    decidesTie
      ? t('{{name}} wins its level tie with {{rival}}.', {
          name: teamNames[0],
          rival: teamNames[1],
        })
      : t('While level on points, the order is: {{list}}.', { list: teamNames.join(', ') }),
};

/** What a ruling does, as the API lists it, in one sentence. */
export const describeRuling = ruling => SENTENCES[ruling.kind](ruling);

const MARKS = messages({
  award: 'Awarded|match',
  result: 'Paper result',
  withdrawal: 'Withdrawal|of a team',
  replacement: 'Replacement|of a team',
});

/** A word for the ruling that applies to a match. */
export const rulingMark = ({ ruling, annulled }) =>
  annulled ? t('Annulled|match') : MARKS[ruling.kind];
