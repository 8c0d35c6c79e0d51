import { t } from '@pelota/rules/language';
import { LINEUP_SLOTS, lineupErrors } from '@pelota/rules/match/matchWeek';
import { capitalise } from '@pelota/rules/text/names';
import { positionTitle } from '@pelota/rules/text/terms';
import { useEffect, useState } from 'react';
import { useRead, useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/Choices';
import { EmptyState } from '../../../components/EmptyState';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Footer, Screen } from '../../../components/Screen';
import { Fault, Note } from '../../../components/Text';
import { optionsFrom } from '../../../utils/options';
import { AnswerBadges } from '../components/AnswerBadges';
import { readMyMatch, saveLineup } from '../endpoints';
import { SLOT_TITLES } from '../slots';

const slotOptions = () => [
  ...optionsFrom(SLOT_TITLES, LINEUP_SLOTS),
  { value: undefined, title: t('Out|of the lineup') },
];

function PlayerPlace({ player, place = {}, positions, onChange }) {
  const labelled = options =>
    options.map(option => ({ ...option, label: `${player.fullName}: ${option.title}` }));
  return (
    <RowCard
      title={player.fullName}
      detail={player.survey?.reason}
      edge={place.slot === 'starter' ? 'brand' : 'outline'}
    >
      <AnswerBadges {...player} />
      <ChoiceField
        label={t('Plays as')}
        options={labelled(slotOptions())}
        value={place.slot}
        onChange={slot => onChange({ ...place, slot })}
      />
      {place.slot && positions.length > 0 && (
        <ChoiceField
          label={t('Position')}
          options={labelled(
            positions.map(value => ({ value, title: capitalise(positionTitle(value)) })),
          )}
          value={place.position}
          onChange={position =>
            onChange({ ...place, position: position === place.position ? '' : position })
          }
        />
      )}
    </RowCard>
  );
}

function Editor({ read, team, navigation }) {
  const { id, format } = read.data;
  const [changes, setChanges] = useState({});
  const { send, busy, done, error } = useWrite(saveLineup, t('Lineup'));
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const placeOf = userId => changes[userId] ?? team.lineup.find(entry => entry.userId === userId);
  const entries = team.players
    .map(({ userId }) => ({ ...placeOf(userId), userId }))
    .filter(entry => entry.slot);
  const fault = lineupErrors(entries, format).entries;
  return (
    <>
      <LeaveGuard when={!done && Object.keys(changes).length > 0} />
      <ReadPage read={read}>
        {() => (
          <>
            <Note>
              {team.players.length
                ? t('Saving calls up the starters and substitutes.')
                : t('The roster is empty. Ask the federation to add your players.')}
            </Note>
            {team.players.map(player => (
              <PlayerPlace
                key={player.userId}
                player={player}
                place={placeOf(player.userId)}
                positions={format.positions}
                onChange={place => setChanges({ ...changes, [player.userId]: place })}
              />
            ))}
          </>
        )}
      </ReadPage>
      <Footer>
        <Fault>{error?.message}</Fault>
        <Fault>{fault}</Fault>
        <Button
          title={t('Save lineup')}
          busy={busy}
          disabled={Boolean(fault)}
          onPress={() => send({ id, teamId: team.teamId, body: { entries, was: team.lineup } })}
        />
      </Footer>
    </>
  );
}

export function LineupScreen({ navigation, route }) {
  const read = useRead(readMyMatch, route.params.id);
  const team = read.data?.teams.find(each => each.teamId === route.params.teamId && each.delegated);
  return (
    <Screen title={t('Lineup')} subtitle={team?.name}>
      {team ? (
        <Editor read={read} team={team} navigation={navigation} />
      ) : (
        <ReadPage read={read}>
          {() => (
            <EmptyState
              icon="lock-outline"
              title={t('For delegates')}
              line={t("You have no access to this team's lineup.")}
            />
          )}
        </ReadPage>
      )}
    </Screen>
  );
}
