import { spellDate } from '@pelota/rules/language';
import { matchName } from '@pelota/rules/match/matches';
import { compareText } from '@pelota/rules/text/names';
import { parseISO } from 'date-fns/parseISO';
import { StyleSheet, View } from 'react-native';
import { Note, Text } from '../../../components/Text';
import { gap, layout } from '../../../theme';

/** The matches of one day, a line each, by time. */
export function DayMatches({ matches }) {
  return (
    <View role="list" style={styles.list}>
      {[...matches]
        .sort((a, b) => compareText(a.scheduledAt, b.scheduledAt))
        .map(match => (
          <View key={match.id} role="listitem" style={styles.line}>
            <Text kind="note" style={styles.time}>
              {spellDate(parseISO(match.scheduledAt), 'HH:mm')}
            </Text>
            <Note style={layout.fill}>{matchName(match)}</Note>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: gap.x1 },
  line: { ...layout.row, alignItems: 'flex-start' },
  time: { minWidth: gap.x8 + gap.x2, fontVariant: ['tabular-nums'] },
});
