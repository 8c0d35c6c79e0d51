import { t } from '@pelota/rules/language';
import { lineupErrors } from '@pelota/rules/match/matchWeek';
import { useEffect, useState } from 'react';
import { useRead, useWrite } from '../../../api/hooks';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { ReadPage } from '../../../components/ReadPage';
import { Footer, Screen } from '../../../components/Screen';
import { Fault, Note } from '../../../components/Text';
import { PlayerPlace } from '../components/PlayerPlace';
import { StandInSheet } from '../components/StandInSheet';
import { readMyMatch, saveLineup } from '../endpoints';

function Editor({ read, team, navigation }) {
  const { id, format } = read.data;
  const [changes, setChanges] = useState({});
  const [added, setAdded] = useState([]);
  const [choosing, setChoosing] = useState(false);
  const { send, busy, done, error, reset } = useWrite(saveLineup, t('Lineup'));
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const placeOf = userId => changes[userId] ?? team.lineup.find(entry => entry.userId === userId);
  const players = [
    ...team.players,
    ...added.filter(({ userId }) => !team.players.some(player => player.userId === userId)),
  ];
  const entries = players
    .map(({ userId }) => ({ ...placeOf(userId), userId }))
    .filter(entry => entry.slot);
  const fault = lineupErrors(entries, format).entries;

  function place(player, change) {
    // A refusal may name a player who is now out.
    if (error) reset();
    setChanges({ ...changes, [player.userId]: change });
  }
  function add(player) {
    const starters = entries.filter(entry => entry.slot === 'starter');
    setAdded([...added, player]);
    place(player, { slot: starters.length < format.playersPerSide ? 'starter' : 'substitute' });
  }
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
            {players.map(player => (
              <PlayerPlace
                key={player.userId}
                player={player}
                place={placeOf(player.userId)}
                positions={format.positions}
                onChange={change => place(player, change)}
              />
            ))}
            <Button
              small
              kind="quiet"
              icon="account-plus"
              title={t('Add a stand-in')}
              onPress={() => setChoosing(true)}
            />
            {players.some(player => player.marks?.length && placeOf(player.userId)?.slot) && (
              <Note>{t('The match report will show these warnings.')}</Note>
            )}
          </>
        )}
      </ReadPage>
      {choosing && (
        <StandInSheet
          matchId={id}
          teamId={team.teamId}
          listed={players}
          onChoose={add}
          onClose={() => setChoosing(false)}
        />
      )}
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
