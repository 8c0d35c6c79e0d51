import { explainTie } from '@pelota/rules/competition/tableText';
import { t, tn } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';

const MOST_NAMED = 8;

function Tie({ tie, teamId: ownId, table }) {
  const { heading, teams } = explainTie(tie, table.format);
  const named = teams.filter(({ teamId }, index) => index < MOST_NAMED || teamId === ownId);
  return (
    <View style={styles.tie}>
      <Note>{heading}</Note>
      {named.map(({ teamId, figure }) => {
        const tone = teamId === ownId ? 'brand' : 'bright';
        return (
          <View key={teamId} style={layout.row}>
            <Text kind="cell" tone={tone} style={layout.fill}>
              {table.rows.find(row => row.teamId === teamId)?.name}
            </Text>
            <Text kind="label" tone={tone}>
              {figure}
            </Text>
          </View>
        );
      })}
      {teams.length > named.length && (
        <Note>{t('And {{number}} more.', { number: teams.length - named.length })}</Note>
      )}
    </View>
  );
}

/** Why a team that is level on points stands where it does. */
export function TieExplanation({ row, table }) {
  const ties = table.ties.filter(({ teams }) => teams.some(({ teamId }) => teamId === row.teamId));
  if (!ties.length) return null;
  return (
    <View style={styles.explanation}>
      <Text kind="label">
        {tn(row.points, 'Level on {{count}} point', 'Level on {{count}} points|in a table')}
      </Text>
      {ties.map((tie, index) => (
        <Tie key={index} tie={tie} teamId={row.teamId} table={table} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: {
    gap: gap.x2,
    padding: gap.x3,
    marginBottom: gap.x2,
    borderRadius: corner.key,
    backgroundColor: palette.page,
  },
  tie: { gap: gap.x1 },
});
