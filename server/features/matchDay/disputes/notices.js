import { tieLine } from '@pelota/rules/competition/tieText';
import { t } from '@pelota/rules/language';
import { otherSide } from '@pelota/rules/match/formats';
import { matchName, outcomeLine, scoreLine } from '@pelota/rules/match/matches';
import { labelled } from '@pelota/rules/text/punctuation';

function tieSentence(tie, match) {
  const [home, away] = [tie.home, otherSide(tie.home)].map(side => ({
    teamId: side,
    name: match[`${side}Name`],
  }));
  const line = tieLine({ ...tie, home, away, winnerId: tie.winner });
  return line && t('The tie: {{line}}.', { line });
}

const resultLine = ({ match, result, tie, until }, showTime) =>
  [
    labelled(matchName(match), `${scoreLine(result)}, ${outcomeLine({ ...match, ...result })}.`),
    tie && tieSentence(tie, match),
    until && t('You can dispute it until {{time}}.', { time: showTime(until) }),
  ]
    .filter(Boolean)
    .join(' ');

export default {
  'result.signed': (...told) => [t('Result'), resultLine(...told)],
  'result.toConfirm': (...told) => [t('Confirm the result'), resultLine(...told)],
  'result.withdrawn': ({ match }) => [t('Result withdrawn'), matchName(match)],
  'result.overdue': ({ match, at }, showTime) => [
    t('Report the result'),
    t('{{match}} ({{time}}) has no result yet. A delegate of either team can report it.', {
      match: matchName(match),
      time: showTime(at),
    }),
  ],
  'result.byOfficial': ({ match, at }, showTime) => [
    t('An official is appointed'),
    t('{{match}} ({{time}}) will be reported by its official, and not by the teams.', {
      match: matchName(match),
      time: showTime(at),
    }),
  ],
  'result.byTeams': ({ match, at }, showTime) => [
    t('The teams report'),
    t('{{match}} ({{time}}) now has no referee. A delegate of either team reports its result.', {
      match: matchName(match),
      time: showTime(at),
    }),
  ],
  'dispute.made': ({ match, by }) => [
    t('Result disputed'),
    t('{{match}}: {{fullName}} has asked the federation to review it.', {
      match: matchName(match),
      fullName: by,
    }),
  ],
  'dispute.dismissed': ({ match, reason }) => [
    t('Dispute dismissed'),
    `${t('{{match}}: the result stands.', { match: matchName(match) })} ${reason}`,
  ],
};
