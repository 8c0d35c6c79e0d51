import { signed } from '@pelota/rules/competition/tableText';
import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Note, Text } from '../../../components/Text';
import { gap, layout, palette } from '../../../theme';
import { levelReason } from '../levelReason';

const LOOKS = {
  1: { icon: 'trending-up', tone: 'good' },
  0: { icon: 'trending-neutral', tone: 'muted' },
  [-1]: { icon: 'trending-down', tone: 'bad' },
};

/** At the foot of a player's match: what it did to their level, and why. */
export function LevelMove({ step, match }) {
  const change = step.after - step.before;
  const { icon, tone } = LOOKS[Math.sign(change)];
  const won = match[`${match.winner}TeamId`] === match.playedForTeamId;
  return (
    <View style={styles.move}>
      <Icon name={icon} tone={tone} size={20} />
      <View style={layout.fill}>
        <Text kind="cell">
          {t('{{reason}}:|before a change of level', { reason: levelReason(step, won) })}
          {'\u00A0'}
          <Text kind="label" tone={tone}>
            {signed(change)}
          </Text>
        </Text>
        <Note tone="faint">
          {t('Level {{level}}', { level: step.after })}
          {match.sets.length > 1 && ` · ${t('Counting the points of every set')}`}
        </Note>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  move: {
    ...layout.row,
    gap: gap.x3,
    paddingTop: gap.x3,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    pointerEvents: 'none',
  },
});
