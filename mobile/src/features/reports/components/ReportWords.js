import { t } from '@pelota/rules/language';
import { reportInWords, settingOf } from '@pelota/rules/report/reportText';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { gap } from '../../../theme';
import { showTime } from '../../../utils/dates';
import { playersOf } from '../players';

export const wordsOf = (report, entry) =>
  reportInWords(report, {
    ...settingOf(report, { ...entry.bundle, players: playersOf(entry) }),
    showTime,
  });

/** A report to read, from `headed({Heading: lines})`. */
export function ReportWords({ words }) {
  return Object.entries(words).map(([heading, lines]) => (
    <View key={heading} style={styles.part}>
      <Text kind="tag" tone="muted">
        {t(heading)}
      </Text>
      {lines.map((line, index) => (
        <Text key={index} kind="cell">
          {line}
        </Text>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  part: { gap: 2, paddingVertical: gap.x1 },
});
