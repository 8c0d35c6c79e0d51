import { ordinal, plural } from '@pelota/rules/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useList, useRead } from '../../../api/hooks';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { MatchCard } from '../../../components/match/MatchCard';
import { PickerField } from '../../../components/Picker';
import { ReadList, ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { FormCircles } from '../../../components/Trend';
import { gap, layout } from '../../../theme';
import { KINDS } from '../../competitions/kinds';
import { Figures } from '../components/Figures';
import { listPlayerMatches, readPlayer } from '../endpoints';

const Place = ({ place }) => (
  <Text kind="figure" tone="brand">
    {ordinal(place)}
  </Text>
);

function Overview({ player, navigation }) {
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={player.fullName} size={96} ring="brand" />
        <Text kind="figure" centred>
          {player.fullName}
        </Text>
        <Badge title={['Player', player.clubName].filter(Boolean).join(' · ')} />
      </View>
      <Figures totals={player.totals} />
      {player.items.length > 0 && (
        <Section title="Current places">
          {player.seasonPlaces.map(({ place, total, ...scope }) => (
            <RowCard
              key={JSON.stringify(scope)}
              icon="podium"
              title={`${scope.discipline} ranking ${scope.season}`}
              detail={`${scope.category} · ${plural(total, 'player')}`}
              trail={<Place place={place} />}
              onPress={() => navigation.push('Rankings', scope)}
            />
          ))}
          {player.items.map(item => (
            <RowCard
              key={item.competitionId}
              icon={KINDS[item.kind].icon}
              title={item.competitionName}
              detail={`${item.season} · ${item.played} played, ${item.won} won, ${item.lost} lost`}
              trail={<Place place={item.place} />}
              onPress={() =>
                navigation.push('Competition', { id: item.competitionId, tab: 'rankings' })
              }
            >
              <View style={layout.wrap}>
                <Note style={[layout.grow, layout.shrink]}>
                  Sets {item.setsWon}–{item.setsLost} · Points {item.pointsFor}–{item.pointsAgainst}
                </Note>
                <FormCircles form={item.form} />
              </View>
            </RowCard>
          ))}
        </Section>
      )}
    </>
  );
}

export function PlayerScreen({ navigation, route }) {
  const { id } = route.params;
  const read = useRead(readPlayer, id);
  const [competitionId, setCompetitionId] = useState();
  const matches = useList(listPlayerMatches, { id, competitionId });
  if (!read.data)
    return (
      <Screen title="Player">
        <ReadPage read={read} />
      </Screen>
    );

  const competitions = read.data.items.map(item => ({
    value: item.competitionId,
    title: `${item.competitionName}, ${item.season}`,
  }));
  const header = (
    <>
      <Overview player={read.data} navigation={navigation} />
      <Section title="Matches">
        {competitions.length > 1 && (
          <PickerField
            label="Competition"
            options={[{ value: undefined, title: 'All competitions' }, ...competitions]}
            value={competitionId}
            onChange={setCompetitionId}
          />
        )}
      </Section>
    </>
  );
  return (
    <Screen title="Player">
      <ReadList
        read={matches}
        headerRead={read}
        header={header}
        empty={{
          icon: 'scoreboard-outline',
          title: 'No matches yet',
          line: 'A match counts here once its report is signed.',
        }}
      >
        {match => <MatchCard match={match} />}
      </ReadList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: gap.x2, paddingBottom: gap.x2 },
});
