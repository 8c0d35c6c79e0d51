import { signed } from '@pelota/rules/competition/tableText';
import { t } from '@pelota/rules/language';
import { View } from 'react-native';
import { Text } from '../../../components/Text';

function describe({ level, levelChange }) {
  if (level === null) return t('No level yet');
  return levelChange
    ? t('Level {{level}}, {{change}} in the last week', { level, change: signed(levelChange) })
    : t('Level {{level}}', { level });
}

/** A ranking row's level, over what it has gained or lost in the last week. */
export const LevelFigure = ({ row, style }) => (
  <View role="img" accessible aria-label={describe(row)} style={style}>
    <Text kind="figure" tone={row.provisional ? 'muted' : 'brand'}>
      {row.level ?? '–'}
    </Text>
    {Boolean(row.levelChange) && (
      <Text size={12} tone={row.levelChange > 0 ? 'good' : 'bad'}>
        {signed(row.levelChange)}
      </Text>
    )}
  </View>
);
