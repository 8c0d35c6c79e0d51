import { describeRuling } from '@pelota/rules/competition/rulings';
import { t } from '@pelota/rules/language';
import { rulingMarks } from '@pelota/rules/screens/tableRow';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Note, Text } from '../../../components/Text';
import { showDay } from '../../../utils/dates';

/** What a row says of the rulings on its team, if there are any. */
export function RulingMarks({ row, footnotes }) {
  const marks = rulingMarks(row, footnotes);
  return marks ? <Note tone="caution">{marks}</Note> : null;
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
