import { describeRuling } from '@pelota/rules/competition/rulings';
import { t, tn } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Note, Text } from '../../../components/Text';
import { showDay } from '../../../utils/dates';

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

/** What a row says of the rulings on its team, if there are any. */
export function RulingMarks({ row: { withdrawn, deducted }, footnotes }) {
  const marks = [
    withdrawn && t('Withdrawn|team'),
    deducted > 0 &&
      tn(deducted, '{{count}} point deducted', '{{count}} points deducted|in a table'),
    footnotes && t('Ruling {{footnotes}}', { footnotes }),
  ].filter(Boolean);
  return marks.length ? <Note tone="caution">{marks.join(' · ')}</Note> : null;
}

export function Footnotes({ rulings }) {
  if (!rulings.length) return null;
  return (
    <Card edge="caution">
      <Text kind="tag" tone="caution">
        {t('Rulings')}
      </Text>
      {rulings.map((ruling, index) => (
        <View key={ruling.id}>
          <Text kind="cell">{`${index + 1}. ${describeRuling(ruling)}`}</Text>
          <Note>{`${ruling.reason} (${showDay(ruling.madeAt)})`.trim()}</Note>
        </View>
      ))}
    </Card>
  );
}
