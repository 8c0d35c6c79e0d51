import { marked, t, tn } from '@pelota/rules/language';
import { capitalise } from '@pelota/rules/text/names';
import { categoryTitle } from '@pelota/rules/text/terms';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useList } from '../../../api/hooks';
import { listCompetitions } from '../../../api/listCompetitions';
import { Badge } from '../../../components/Badge';
import { Button, IconButton } from '../../../components/Button';
import { SearchField } from '../../../components/Field';
import { Filter } from '../../../components/Filter';
import { Meter } from '../../../components/Meter';
import { ReadList } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Note } from '../../../components/Text';
import { gap, layout } from '../../../theme';
import { useNarrow } from '../../../utils/useNarrow';
import { listMatchesInProgress } from '../../matches/endpoints';
import { currentSeason, filtered, valuesOf } from '../filters';
import { KINDS, describeCompetition } from '../kinds';

const kindOptions = () => [
  { value: undefined, title: t('All kinds') },
  ...Object.entries(KINDS).map(([value, { title }]) => ({ value, title: t(title) })),
];

const SHORTCUTS = [
  { screen: 'Matches', label: marked('Matches by day'), icon: 'calendar-month' },
  { screen: 'Rankings', label: marked('Player rankings'), icon: 'podium' },
];

function statusOf({ finished, reportedCount }, inPlay) {
  if (finished) return { title: t('Finished|competition'), tone: 'muted' };
  return reportedCount || inPlay
    ? { title: t('Under way'), tone: 'good' }
    : { title: t('Upcoming|competition'), tone: 'neutral' };
}

function CompetitionCard({ competition, inPlay, onPress }) {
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
          {format.playersPerSide === 1
            ? tn(teamCount, '{{count}} player', '{{count}} players')
            : tn(teamCount, '{{count}} team', '{{count}} teams')}
          {matchCount > 0 &&
            ` · ${tn(matchCount, '{{played}} of {{count}} played', '{{played}} of {{count}} played|matches', { played: reportedCount })}`}
        </Note>
        <Badge {...statusOf(competition, inPlay)} />
      </View>
      <Meter share={reportedCount / (matchCount || 1)} />
    </RowCard>
  );
}

const noneYet = () => ({
  icon: 'trophy-outline',
  title: t('No competitions yet'),
  line: t('They appear here once the federation sets them up.'),
});

export function CompetitionsScreen({ navigation }) {
  const read = useList(listCompetitions, {}, { whole: true });
  const begun = useList(listMatchesInProgress, undefined, { whole: true }).data ?? [];
  const narrow = useNarrow(360);
  const all = read.data ?? [];
  const [choices, setChoices] = useState({});
  const chosen = { search: '', season: currentSeason(all), ...choices };
  const choiceOf = field => ({
    value: chosen[field],
    onChange: value => setChoices({ ...choices, [field]: value }),
  });
  const optionsFor = (field, title, titleOf = String) => [
    { value: undefined, title },
    ...valuesOf([...all, chosen], field)
      .filter(Boolean)
      .map(value => ({ value, title: capitalise(titleOf(value)) })),
  ];
  const foundElsewhere =
    Boolean(chosen.search) && filtered(all, { search: chosen.search }).length > 0;
  const noneFound = {
    icon: 'magnify',
    title: t('No competition found'),
    line: t('Try other words, or another season or category.'),
    action: {
      title: foundElsewhere ? t('Search all competitions') : t('Show all competitions'),
      onPress: () => setChoices({ season: undefined, search: foundElsewhere ? chosen.search : '' }),
    },
  };
  const header = (
    <>
      {!narrow && (
        <View style={layout.wrap}>
          {SHORTCUTS.map(({ screen, label, icon }) => (
            <Button
              key={screen}
              title={t(label)}
              icon={icon}
              small
              kind="quiet"
              style={layout.grow}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </View>
      )}
      {all.length > 0 && (
        <>
          <SearchField label={t('Find a competition')} {...choiceOf('search')} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.filters}
          >
            <Filter
              name={t('Season')}
              options={optionsFor('season', t('All seasons'))}
              {...choiceOf('season')}
            />
            <Filter
              name={t('Category')}
              options={optionsFor('category', t('All categories'), categoryTitle)}
              {...choiceOf('category')}
            />
            <Filter name={t('Kind of competition')} options={kindOptions()} {...choiceOf('kind')} />
          </ScrollView>
        </>
      )}
    </>
  );
  return (
    <Screen
      tab
      title={t('Competitions')}
      actions={
        narrow &&
        SHORTCUTS.map(({ screen, label, icon }) => (
          <IconButton
            key={screen}
            label={t(label)}
            icon={icon}
            onPress={() => navigation.navigate(screen)}
          />
        ))
      }
    >
      <ReadList
        read={{ ...read, data: read.data && filtered(all, chosen) }}
        header={header}
        empty={all.length ? noneFound : noneYet()}
      >
        {competition => (
          <CompetitionCard
            competition={competition}
            inPlay={begun.some(match => match.competitionId === competition.id)}
            onPress={() => navigation.navigate('Competition', { id: competition.id })}
          />
        )}
      </ReadList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { ...layout.wrap, justifyContent: 'space-between' },
  strip: { flexGrow: 0, marginHorizontal: -gap.x4 },
  filters: { gap: gap.x2, paddingHorizontal: gap.x4 },
});
