import { t } from '@pelota/rules/language';
import { clubsThenLine } from '@pelota/rules/screens/seasons';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { PillStrip } from '../../../components/Choices';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { gap } from '../../../theme';
import { Entry } from './Entry';
import { Figures } from './Figures';
import { Honours } from './Honours';
import { Level } from './Level';
import { Partners } from './Partners';
import { Places } from './Places';

/** All that comes above a player's matches. `shown` is one of their `seasons`, if they have played. */
export function PlayerOverview({ player, seasons, shown, onChoose, levels }) {
  const isLatest = shown?.season === seasons[0]?.season;
  const clubsThen = clubsThenLine(player, shown);
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={player.fullName} size={96} ring="brand" />
        <Text kind="figure" centred>
          {player.fullName}
        </Text>
        <Badge title={[t('Player'), player.clubName].filter(Boolean).join(' · ')} />
      </View>
      <Honours honours={player.honours} />
      {seasons.length > 1 && (
        <PillStrip
          label={t('Season and discipline')}
          options={seasons}
          value={shown.value}
          onChange={onChoose}
          style={styles.seasons}
        />
      )}
      {seasons.length === 1 && (
        <Text kind="tag" tone="muted">
          {shown.title}
        </Text>
      )}
      {clubsThen && <Note>{clubsThen}</Note>}
      <Figures totals={(shown ?? player).totals} />
      {shown && <Level read={levels} discipline={shown.discipline} />}
      {isLatest && player.entries?.length > 0 && (
        <Section title={t('Next matches')}>
          {player.entries.map(entry => (
            <Entry key={entry.teamId} entry={entry} />
          ))}
        </Section>
      )}
      {shown && <Places player={player} shown={shown} isLatest={isLatest} />}
      {shown && <Partners partners={player.partners} shown={shown} />}
    </>
  );
}

const styles = StyleSheet.create({
  seasons: { marginHorizontal: -gap.x4 },
  identity: { alignItems: 'center', gap: gap.x2, paddingBottom: gap.x2 },
});
