import { capitalise } from '@pelota/rules/text';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useList } from '../../../api/hooks';
import { listCompetitions } from '../../../api/listCompetitions';
import { Button } from '../../../components/Button';
import { Picker } from '../../../components/Picker';
import { ReadList } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { corner, gap } from '../../../theme';
import { optionsOf } from '../../../utils/options';
import { Ranking } from '../components/Ranking';
import { narrow } from '../filters';

function Filter({ name, ...choice }) {
  const [open, setOpen] = useState(false);
  const { title } = choice.options.find(option => option.value === choice.value);
  return (
    <>
      <Button
        small
        kind="quiet"
        icon="chevron-down"
        title={title}
        label={`${name}: ${title}`}
        style={styles.filter}
        onPress={() => setOpen(true)}
      />
      {open && <Picker title={name} onClose={() => setOpen(false)} {...choice} />}
    </>
  );
}

export function RankingsScreen({ navigation, route }) {
  const read = useList(listCompetitions, {}, { whole: true });
  if (!read.data?.length) {
    return (
      <Screen title="Player rankings">
        <ReadList
          read={read}
          empty={{
            icon: 'podium',
            title: 'No ranking yet',
            line: 'Rankings begin with the first competition.',
          }}
        />
      </Screen>
    );
  }

  const { chosen, offered, competitions } = narrow(read.data, route.params ?? {});
  const competition = competitions.find(({ id }) => id === route.params?.competitionId);
  const choose = changes => navigation.setParams({ ...chosen, ...changes });
  return (
    <Screen
      title="Player rankings"
      subtitle={competition?.name ?? 'All competitions of the season'}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.filters}
      >
        {Object.keys(chosen).map(facet => (
          <Filter
            key={facet}
            name={capitalise(facet)}
            options={optionsOf([...offered[facet]].sort())}
            value={chosen[facet]}
            onChange={value => choose({ [facet]: value })}
          />
        ))}
        <Filter
          name="Competition"
          options={[
            { value: undefined, title: 'All competitions' },
            ...competitions.map(({ id, name }) => ({ value: id, title: name })),
          ]}
          value={competition?.id}
          onChange={competitionId => choose({ competitionId })}
        />
      </ScrollView>
      <Ranking
        scope={competition ? { competitionId: competition.id } : chosen}
        competition={competition}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  filters: { gap: 6, paddingHorizontal: gap.x4 },
  filter: {
    flexDirection: 'row-reverse',
    gap: 2,
    paddingRight: gap.x2,
    borderRadius: corner.round,
  },
});
