import { sumTotals } from '@pelota/rules/competition/table';
import { t } from '@pelota/rules/language';
import { scopeKey, scopeOf, scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { disciplineTitle } from '@pelota/rules/text/terms';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useList, useRead } from '../../../api/hooks';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { PillStrip } from '../../../components/Choices';
import { MatchCard } from '../../../components/match/MatchCard';
import { PickerField } from '../../../components/Picker';
import { ReadList, ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ShareButton } from '../../../components/ShareButton';
import { Note, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { FormCircles } from '../../../components/Trend';
import { gap, layout } from '../../../theme';
import { KINDS } from '../../competitions/kinds';
import { Place } from '../../rankings/components/Place';
import { PointSources } from '../../rankings/components/PointSources';
import { listPlaces } from '../../rankings/endpoints';
import { Entry } from '../components/Entry';
import { Figures } from '../components/Figures';
import { listPlayerMatches, readPlayer } from '../endpoints';

const seasonTitle = ({ discipline, season }) => `${disciplineTitle(discipline)}  ${season}`;

/** A player's competitions by season and discipline, latest and busiest first, each with its `totals`. */
function seasonsOf(all) {
  return [...new Set(all.map(seasonTitle))]
    .map(title => {
      const items = all.filter(item => seasonTitle(item) === title);
      return { title, value: title, season: items[0].season, items, totals: sumTotals(items) };
    })
    .sort((a, b) => b.season - a.season || b.totals.played - a.totals.played);
}

function SeasonPlaces({ player: { userId, seasonPlaces }, shown: { season, title }, navigation }) {
  const known = seasonPlaces[0]?.season === season;
  const earlier = useList(listPlaces, { userId, season }, { skip: known });
  return (known ? seasonPlaces : (earlier.data ?? []))
    .filter(each => seasonTitle(each) === title)
    .map(({ sources, ...each }) => (
      <Card key={scopeKey(each)}>
        <Touch
          role="link"
          style={layout.row}
          onPress={() => navigation.push('Rankings', scopeOf(each))}
        >
          <View style={layout.fill}>
            <Text kind="name">{t('Season ranking')}</Text>
            <Note>{scopeTitle(each)}</Note>
          </View>
          <View style={styles.place}>
            <Place place={each.place} />
            {sources && (
              <Note>
                {t('of {{players}} · {{points}} pts|under a place in a ranking', {
                  players: each.total,
                  points: each.points,
                })}
              </Note>
            )}
          </View>
        </Touch>
        {sources && <PointSources sources={sources} />}
      </Card>
    ));
}

function Overview({ player, navigation }) {
  const seasons = seasonsOf(player.items);
  const [chosen, setChosen] = useState();
  const shown = seasons.find(({ value }) => value === chosen) ?? seasons[0];
  const isLatest = shown?.season === seasons[0]?.season;
  const clubsThen = [...new Set(shown?.items.flatMap(item => item.clubName ?? []))].join(', ');
  return (
    <>
      <View style={styles.identity}>
        <Avatar name={player.fullName} size={96} ring="brand" />
        <Text kind="figure" centred>
          {player.fullName}
        </Text>
        <Badge title={[t('Player'), player.clubName].filter(Boolean).join(' · ')} />
      </View>
      {seasons.length > 1 && (
        <PillStrip
          label={t('Season and discipline')}
          options={seasons}
          value={shown.value}
          onChange={setChosen}
          style={styles.seasons}
        />
      )}
      {seasons.length === 1 && (
        <Text kind="tag" tone="muted">
          {shown.title}
        </Text>
      )}
      {Boolean(clubsThen) && clubsThen !== player.clubName && (
        <Note>
          {t('Played in {{season}} as a member of {{clubs}}.', {
            season: shown.season,
            clubs: clubsThen,
          })}
        </Note>
      )}
      <Figures totals={(shown ?? player).totals} />
      {isLatest && player.entries?.length > 0 && (
        <Section title={t('Next matches')}>
          {player.entries.map(entry => (
            <Entry key={entry.teamId} entry={entry} />
          ))}
        </Section>
      )}
      {shown && (
        <Section
          title={
            isLatest ? t('Current places') : t('Places in {{season}}', { season: shown.season })
          }
        >
          <SeasonPlaces player={player} shown={shown} navigation={navigation} />
          {shown.items.map(item => (
            <RowCard
              key={item.competitionId}
              icon={KINDS[item.kind].icon}
              title={item.competitionName}
              detail={t('{{played}} played, {{won}} won, {{lost}} lost|matches', {
                played: item.played,
                won: item.won,
                lost: item.lost,
              })}
              trail={<Place place={item.place} />}
              onPress={() =>
                navigation.push('Competition', { id: item.competitionId, tab: 'rankings' })
              }
            >
              <View style={layout.wrap}>
                <Note style={[layout.grow, layout.shrink]}>
                  {t('Sets {{setsWon}}–{{setsLost}} · Points {{pointsFor}}–{{pointsAgainst}}', {
                    setsWon: item.setsWon,
                    setsLost: item.setsLost,
                    pointsFor: item.pointsFor,
                    pointsAgainst: item.pointsAgainst,
                  })}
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
      <Screen title={t('Player')}>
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
      <Section title={t('Matches')}>
        {competitions.length > 1 && (
          <PickerField
            label={t('Competition')}
            options={[{ value: undefined, title: t('All competitions') }, ...competitions]}
            value={competitionId}
            onChange={setCompetitionId}
          />
        )}
      </Section>
    </>
  );
  return (
    <Screen
      title={t('Player')}
      actions={<ShareButton title={read.data.fullName} path={`/players/${id}`} />}
    >
      <ReadList
        read={matches}
        headerRead={read}
        header={header}
        empty={{
          icon: 'scoreboard-outline',
          title: t('No matches yet'),
          line: t('A match counts here once its report is signed.'),
        }}
      >
        {match => <MatchCard match={match} />}
      </ReadList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  seasons: { marginHorizontal: -gap.x4 },
  place: { alignItems: 'flex-end' },
  identity: { alignItems: 'center', gap: gap.x2, paddingBottom: gap.x2 },
});
