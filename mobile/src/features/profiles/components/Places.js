import { t } from '@pelota/rules/language';
import { scopeKey, scopeOf, scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { runLines } from '@pelota/rules/screens/runLine';
import { seasonKey } from '@pelota/rules/screens/seasons';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useList } from '../../../api/hooks';
import { Card } from '../../../components/Card';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { FormCircles } from '../../../components/Trend';
import { layout } from '../../../theme';
import { KINDS } from '../../competitions/kinds';
import { Place } from '../../rankings/components/Place';
import { PointSources } from '../../rankings/components/PointSources';
import { listPlaces } from '../../rankings/endpoints';

/** Whether a singles entrant's place would mislead: all who are still in share the first. */
const isUnsettled = ({ run }) => Boolean(run?.state || run?.table?.stage);

function SeasonPlaces({ player: { userId, seasonPlaces }, shown: { season, value }, navigation }) {
  const known = seasonPlaces[0]?.season === season;
  const earlier = useList(listPlaces, { userId, season }, { skip: known });
  return (known ? seasonPlaces : (earlier.data ?? []))
    .filter(each => seasonKey(each) === value)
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

/** Where a player stands in the rankings and the competitions of the `shown` season and discipline. */
export function Places({ player, shown, isLatest }) {
  const navigation = useNavigation();
  return (
    <Section
      title={isLatest ? t('Current places') : t('Places in {{season}}', { season: shown.season })}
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
          trail={!isUnsettled(item) && <Place place={item.place} />}
          onPress={() =>
            navigation.push('Competition', { id: item.competitionId, tab: 'rankings' })
          }
        >
          {isUnsettled(item) && <Text kind="cell">{runLines(item)}</Text>}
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
  );
}

const styles = StyleSheet.create({ place: { alignItems: 'flex-end' } });
