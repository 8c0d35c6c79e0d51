import { t } from '@pelota/rules/language';

const asScore = ({ own, other }) => `${own}–${other}`;
const leadOf = ({ own, other }) => Math.sign(own - other);

/**
 * Why a match moved a level. The two scores are equally long, so where the expected side took more
 * points only the other side's figure differs. A match in sets can be `won` with fewer points.
 */
export function levelReason({ expected, scored }, won) {
  const [hoped, got] = [leadOf(expected), leadOf(scored)];
  const scores = { expected: asScore(expected), scored: asScore(scored) };
  if (won && got <= 0)
    return t('Won on sets, but {{scored}} on points. Expected about {{expected}}', scores);
  if (!won && got >= 0)
    return t('Lost on sets, but {{scored}} on points. Expected about {{expected}}', scores);
  if (!hoped) return t('Expected an even score, ended {{scored}}', scores);
  if (hoped < 0 && got < 0)
    return t('Expected about {{expected}}, scored {{scored}}', {
      expected: expected.own,
      scored: scored.own,
    });
  if (hoped > 0 && got > 0)
    return t('Expected to concede about {{expected}}, conceded {{scored}}', {
      expected: expected.other,
      scored: scored.other,
    });
  return won
    ? t('Expected to lose about {{expected}}, won {{scored}}', scores)
    : t('Expected to win about {{expected}}, lost {{scored}}', scores);
}
