import { plural } from '@pelota/rules/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useList } from '../../../api/hooks';
import { listCompetitions } from '../../../api/listCompetitions';
import { Badge } from '../../../components/Badge';
import { PillStrip } from '../../../components/Choices';
import { Meter } from '../../../components/Meter';
import { ReadList } from '../../../components/ReadPage';
import { Callout, RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Note } from '../../../components/Text';
import { layout } from '../../../theme';
import { KINDS, describeCompetition } from '../kinds';

const FILTERS = [
  { value: undefined, title: 'All' },
  ...Object.entries(KINDS).map(([value, { title }]) => ({ value, title })),
];

function statusOf({ finished, reportedCount }) {
  if (finished) return { title: 'Finished', tone: 'muted' };
  return reportedCount
    ? { title: 'Under way', tone: 'good' }
    : { title: 'Upcoming', tone: 'neutral' };
}

function CompetitionCard({ competition, onPress }) {
  const { name, kind, format, teamCount, matchCount, reportedCount } = competition;
  return (
    <RowCard
      icon={KINDS[kind].icon}
      title={name}
      detail={describeCompetition(competition)}
      onPress={onPress}
    >
      <View style={styles.progress}>
        <Note style={layout.shrink}>
          {plural(teamCount, format.playersPerSide === 1 ? 'player' : 'team')}
          {matchCount > 0 && ` · ${reportedCount} of ${matchCount} played`}
        </Note>
        <Badge {...statusOf(competition)} />
      </View>
      <Meter share={reportedCount / (matchCount || 1)} />
    </RowCard>
  );
}

export function CompetitionsScreen({ navigation }) {
  const [kind, setKind] = useState();
  const read = useList(listCompetitions, {}, { whole: Boolean(kind) });
  return (
    <Screen tab title="Competitions">
      <PillStrip label="Kind of competition" options={FILTERS} value={kind} onChange={setKind} />
      <ReadList
        read={{ ...read, data: read.data?.filter(each => !kind || each.kind === kind) }}
        header={
          <Callout
            icon="podium"
            title="Player rankings"
            detail="By season, category and discipline"
            onPress={() => navigation.navigate('Rankings')}
          />
        }
        empty={{
          icon: 'trophy-outline',
          title: 'No competitions yet',
          line: 'They appear here once the federation sets them up.',
        }}
      >
        {competition => (
          <CompetitionCard
            competition={competition}
            onPress={() => navigation.navigate('Competition', { id: competition.id })}
          />
        )}
      </ReadList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { ...layout.wrap, justifyContent: 'space-between' },
});
