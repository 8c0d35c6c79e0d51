import { t } from '@pelota/rules/language';
import { nearestSeason, seasonsOf } from '@pelota/rules/screens/seasons';
import { useState } from 'react';
import { useList, useRead } from '../../../api/hooks';
import { MatchCard } from '../../../components/match/MatchCard';
import { PickerField } from '../../../components/Picker';
import { ReadList, ReadPage, readTogether } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ShareButton } from '../../../components/ShareButton';
import { LevelMove } from '../components/LevelMove';
import { PlayerOverview } from '../components/PlayerOverview';
import { listPlayerMatches, readLevels, readPlayer } from '../endpoints';

function Profile({ read, params }) {
  const { id } = params;
  const seasons = seasonsOf(read.data.items);
  const [chosen, setChosen] = useState({});
  const shown =
    seasons.find(({ value }) => value === chosen.value) ?? nearestSeason(seasons, params);
  const { season, discipline, items = [] } = shown ?? {};
  const competitionId = items.find(
    item => item.competitionId === chosen.competitionId,
  )?.competitionId;
  const levels = useRead(readLevels, { id, discipline }, { skip: !shown });
  const matches = useList(listPlayerMatches, {
    id,
    competitionId,
    ...(seasons.length > 1 && { season, discipline }),
  });
  const steps = new Map(levels.data?.items.map(step => [step.matchId, step]));

  const header = (
    <>
      <PlayerOverview
        player={read.data}
        seasons={seasons}
        shown={shown}
        onChoose={value => setChosen({ value })}
        levels={levels}
      />
      <Section title={seasons.length > 1 ? `${t('Matches')} · ${shown.title}` : t('Matches')}>
        {items.length > 1 && (
          <PickerField
            label={t('Competition')}
            options={[
              { value: undefined, title: t('All competitions') },
              ...items.map(item => ({ value: item.competitionId, title: item.competitionName })),
            ]}
            value={competitionId}
            onChange={value => setChosen({ value: shown.value, competitionId: value })}
          />
        )}
      </Section>
    </>
  );
  return (
    <ReadList
      read={matches}
      headerRead={readTogether(read, shown && levels)}
      header={header}
      empty={{
        icon: 'scoreboard-outline',
        title: t('No matches yet'),
        line: t('A match counts here once its report is signed.'),
      }}
    >
      {match => (
        <MatchCard match={match}>
          {steps.has(match.id) && <LevelMove step={steps.get(match.id)} match={match} />}
        </MatchCard>
      )}
    </ReadList>
  );
}

/** Opens on the `season` and `discipline` of its params, if it has any. */
export function PlayerScreen({ route: { params } }) {
  const read = useRead(readPlayer, params.id);
  return (
    <Screen
      title={t('Player')}
      actions={
        read.data && <ShareButton title={read.data.fullName} path={`/players/${params.id}`} />
      }
    >
      {read.data ? (
        <Profile key={params.id} read={read} params={params} />
      ) : (
        <ReadPage read={read} />
      )}
    </Screen>
  );
}
