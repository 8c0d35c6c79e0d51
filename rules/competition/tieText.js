// A tie of several matches in words. The tie is as the API's bracket gives it.
import { t, tn } from '../language.js';
import { SIDES, otherSide } from '../match/formats.js';
import { signed } from './tableText.js';

const WON_BY = {
  wins: values => t('{{name}} won {{score}}', values),
  sets: values => t('{{name}} won on sets, {{score}}', values),
  points: values => t('{{name}} won on points, {{score}}', values),
  ruling: values => t("{{name}} won by the federation's ruling", values),
  withdrawal: values => t('{{name}} won by withdrawal', values),
};

const scoreFor = (side, totals) => `${totals[side]}-${totals[otherSide(side)]}`;

/** Where a tie stands: "Aia lead 2-1". Empty before its first result, and for a single match. */
export function tieLine(tie) {
  const { totals, decidedBy, winnerId } = tie;
  if (!totals) return '';
  const { wins } = totals;
  if (decidedBy) {
    const side = winnerId && SIDES.find(each => tie[each]?.teamId === winnerId);
    if (!side) return t('Lost by both sides');
    return WON_BY[decidedBy]({
      name: tie[side].name,
      score: scoreFor(side, totals[decidedBy] ?? wins),
    });
  }
  const side = wins.away > wins.home ? 'away' : 'home';
  const score = scoreFor(side, wins);
  if (tie.level) return t('Level at {{score}}, awaiting the federation', { score });
  if (!wins[side]) return '';
  return wins.home === wins.away
    ? t('Level at {{score}}', { score })
    : t('{{name}} lead {{score}}', { name: tie[side].name, score });
}

/** What a report's bundle says is at stake: see stakes.js. Empty for any other match. */
export function stakesLine({ stakes, match, format: { setsToWin } }) {
  if (!stakes) return '';
  const { side, sets, score, difference, thirdLeg } = stakes;
  if (!side) return t('The winner takes the tie');
  const name = match[`${side}Name`];
  if (!sets) return t('{{name}} take the tie whatever the score', { name });
  const enough =
    sets === setsToWin
      ? t('{{name}} take the tie by winning', { name })
      : tn(
          sets,
          '{{name}} take the tie by winning {{count}} set',
          '{{name}} take the tie by winning {{count}} sets',
          { name },
        );
  if (thirdLeg) return t('{{enough}}. If not, there is a third leg', { enough });
  if (score)
    return tn(
      score,
      '{{enough}}, or by losing with {{count}} point or more',
      '{{enough}}, or by losing with {{count}} points or more',
      { enough },
    );
  if (difference === undefined) return enough;
  return t(
    '{{enough}}, or by losing {{sets}} with a points difference of {{difference}} or better',
    {
      enough,
      sets: `${sets - 1}-${setsToWin}`,
      difference: signed(difference),
    },
  );
}
