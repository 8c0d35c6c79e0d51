import { messages, t } from '@pelota/rules/language';
import { holdsRole } from '@pelota/rules/people/accounts';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { capitalise, compareNames } from '@pelota/rules/text/names';
import { categoryTitle, disciplineTitle } from '@pelota/rules/text/terms';
import { ScrollView, StyleSheet } from 'react-native';
import { useList } from '../../../api/hooks';
import { listCompetitions } from '../../../api/listCompetitions';
import { TabStrip } from '../../../components/Choices';
import { Filter } from '../../../components/Filter';
import { ReadList } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { gap } from '../../../theme';
import { useUser } from '../../../user/useUser';
import { NotRanked } from '../components/NotRanked';
import { Ranking } from '../components/Ranking';
import { listPlaces } from '../endpoints';
import { givesPoints, narrow } from '../filters';

const FACET_TITLES = messages({
  season: 'Season',
  category: 'Category',
  discipline: 'Discipline',
  gender: 'Gender',
});
const GENDER_TITLES = messages({ open: 'Open|gender', men: 'Men', women: 'Women', mixed: 'Mixed' });

function choiceTitle(facet, value) {
  if (facet === 'gender') return GENDER_TITLES[value];
  return capitalise(
    { category: categoryTitle, discipline: disciplineTitle }[facet]?.(value) ?? value,
  );
}

export function RankingsScreen({ navigation, route }) {
  const read = useList(listCompetitions, {}, { whole: true });
  const user = useUser();
  const plays = holdsRole(user, ['player']) && !route.params?.season;
  const own = useList(listPlaces, { userId: user?.id }, { skip: !plays });
  const finding = plays && !own.data && !own.error;
  if (finding || !read.data?.length) {
    return (
      <Screen title={t('Player rankings')}>
        <ReadList
          read={finding ? { ...read, data: undefined } : read}
          empty={{
            icon: 'podium',
            title: t('No ranking yet'),
            line: t('Rankings begin with the first competition.'),
          }}
        />
      </Screen>
    );
  }

  const { chosen, offered, competitions } = narrow(read.data, {
    ...(plays && own.data?.[0]),
    ...route.params,
  });
  const competition = competitions.find(({ id }) => id === route.params?.competitionId);
  const byLevel = !competition && route.params?.by === 'level';
  const seasonScope = byLevel ? { ...chosen, by: 'level' } : chosen;
  const choose = changes => navigation.setParams({ ...chosen, ...changes });
  return (
    <Screen title={t('Player rankings')} subtitle={competition?.name ?? scopeTitle(chosen)}>
      <TabStrip
        options={[
          { value: 'points', title: t('Points|in a table') },
          { value: 'level', title: t('Level') },
        ]}
        value={byLevel ? 'level' : 'points'}
        onChange={by => choose(by === 'level' ? { by, competitionId: undefined } : { by })}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.filters}
      >
        {Object.keys(chosen)
          .filter(facet => facet !== 'gender' || String(offered.gender) !== 'open')
          .map(facet => (
            <Filter
              key={facet}
              name={FACET_TITLES[facet]}
              options={[...offered[facet]]
                .sort(compareNames)
                .map(value => ({ value, title: choiceTitle(facet, value) }))}
              value={chosen[facet]}
              onChange={value => choose({ [facet]: value })}
            />
          ))}
        {!byLevel && (
          <Filter
            name={t('Competition')}
            options={[
              { value: undefined, title: t('All competitions') },
              ...competitions.map(({ id, name }) => ({ value: id, title: name })),
            ]}
            value={competition?.id}
            onChange={competitionId => choose({ competitionId })}
          />
        )}
      </ScrollView>
      {competition || competitions.some(givesPoints) ? (
        <Ranking
          scope={competition ? { competitionId: competition.id } : seasonScope}
          competition={competition}
          onScope={scope => choose({ ...scope, competitionId: undefined })}
        />
      ) : (
        <NotRanked
          competitions={competitions}
          onChoose={competitionId => choose({ competitionId, by: 'points' })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: 6, paddingHorizontal: gap.x4, paddingTop: gap.x2 },
});
