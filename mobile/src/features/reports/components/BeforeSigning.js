import { messages, t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf, teamName } from '@pelota/rules/match/matches';
import { countsAs, namesFrom } from '@pelota/rules/report/reportText';
import { lineupDifferences } from '@pelota/rules/report/starters';
import { labelled } from '@pelota/rules/text/punctuation';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { SetScores } from '../../../components/match/SetScores';
import { Callout } from '../../../components/RowCard';
import { Note, Text } from '../../../components/Text';
import { corner, gap, layout, palette } from '../../../theme';
import { playersOf } from '../players';

const WINS = messages({
  played: 'Winner',
  retired: 'Winner by retirement',
  walkover: 'Winner by walkover',
});

/** Who wins, each side beside its own score, and what that counts for. */
export function Outcome({ result, format }) {
  const { winner, ending, sets } = result;
  const counted = countsAs(result, result, format);
  return (
    <Card style={styles.outcome}>
      <Text kind="tag" tone="muted" centred>
        {winner ? WINS[ending] : t('No winner')}
      </Text>
      <Text size={32} weight="ExtraBold" tone="brand" centred>
        {winner ? sideOf(result, winner).name : t('Neither side came')}
      </Text>
      {SIDES.map(side => (
        <View key={side} style={styles.side}>
          <View style={layout.fill}>
            <Text kind="name">{sideOf(result, side).name}</Text>
            {ending !== 'played' && side !== winner && (
              <Note tone="caution">
                {ending === 'retired'
                  ? t('Retired|a side that gave up the match')
                  : t('Did not come')}
              </Note>
            )}
          </View>
          <SetScores sets={sets} side={side} won={side === winner} />
        </View>
      ))}
      <Note centred>{result.competitionName}</Note>
      {counted && <Note centred>{t('In the tables: {{result}}', { result: counted })}</Note>}
    </Card>
  );
}

export function LineupDifferences({ entry, bundle: { match, lineups }, draft }) {
  const nameOf = namesFrom(playersOf(entry));
  const line = (heading, players) =>
    players.length > 0 &&
    labelled(heading, `${players.map(({ userId }) => nameOf(userId)).join(', ')}.`);
  return lineupDifferences(draft.content, match, lineups).map(({ teamId, added, dropped }) => (
    <Callout
      key={teamId}
      tone="caution"
      icon="account-switch"
      title={t('{{team}}: the starters differ from the lineup', { team: teamName(match, teamId) })}
      detail={[line(t('Only in the report'), added), line(t('Only in the lineup'), dropped)]
        .filter(Boolean)
        .join(' ')}
    />
  ));
}

const styles = StyleSheet.create({
  outcome: { paddingVertical: gap.x5, borderRadius: corner.control },
  side: { ...layout.row, paddingTop: gap.x2, borderTopWidth: 1, borderColor: palette.hairline },
});
