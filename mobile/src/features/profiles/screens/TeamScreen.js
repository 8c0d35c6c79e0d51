import { messages, t } from '@pelota/rules/language';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { wonLine } from '@pelota/rules/screens/profile';
import { runLines } from '@pelota/rules/screens/runLine';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useList, useRead } from '../../../api/hooks';
import { Avatar } from '../../../components/Avatar';
import { TabStrip } from '../../../components/Choices';
import { MatchCard } from '../../../components/match/MatchCard';
import { Meter } from '../../../components/Meter';
import { PlayerRow } from '../../../components/player/PlayerRow';
import { ReadList, ReadPage } from '../../../components/ReadPage';
import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { ShareButton } from '../../../components/ShareButton';
import { Note, Text } from '../../../components/Text';
import { FormCircles } from '../../../components/Trend';
import { gap, layout } from '../../../theme';
import { optionsFrom } from '../../../utils/options';
import { useNarrow } from '../../../utils/useNarrow';
import { CalendarButton } from '../../matches/components/CalendarButton';
import { listMatches } from '../../matches/endpoints';
import { FavoriteStar } from '../components/FavoriteStar';
import { Figures } from '../components/Figures';
import { readTeam } from '../endpoints';
import { useNextMatches } from '../useNextMatches';

const STATES = messages({ open: 'Next matches', reported: 'Results', overdue: 'No result yet' });
const EMPTY = {
  overdue: () => ({
    icon: 'check',
    title: t('Every result is in'),
    line: t('They are under Results.'),
  }),
  open: () => ({
    icon: 'calendar-blank-outline',
    title: t('No matches to play'),
    line: t('Any new match appears here.'),
  }),
  reported: () => ({
    icon: 'scoreboard-outline',
    title: t('No results yet'),
    line: t('A match appears here once its report is signed.'),
  }),
};

function Overview({ team, navigation }) {
  const narrow = useNarrow();
  const [players, delegates] = ['player', 'delegate'].map(role =>
    team.members.filter(member => member.role === role),
  );
  return (
    <>
      <View style={styles.identity}>
        {!narrow && <Avatar name={team.name} size={80} ring="brandDeep" />}
        <View style={styles.words}>
          <Text kind="section">{team.name}</Text>
          <Note>{[team.clubName, team.venue].filter(Boolean).join(' · ')}</Note>
          <FormCircles form={team.form} size={26} />
        </View>
      </View>
      {team.played > 0 && (
        <View style={styles.winBar}>
          <Note>{wonLine(team)}</Note>
          <Meter share={team.won / team.played} />
        </View>
      )}
      <Text kind="tag" tone="muted">
        {scopeTitle(team)}
      </Text>
      <Figures totals={team} />
      <RowCard
        icon="trophy"
        edge={team.run?.state === 'champion' ? 'brand' : undefined}
        title={team.competitionName}
        detail={runLines(team)}
        onPress={() => navigation.push('Competition', { id: team.competitionId })}
      />
      <Section title={t('Roster')}>
        {players.map(player => (
          <PlayerRow
            key={player.userId}
            player={player}
            onPress={() =>
              navigation.push('Player', {
                id: player.userId,
                season: team.season,
                discipline: team.discipline,
              })
            }
          />
        ))}
        {!players.length && <Note>{t('No players are listed yet.')}</Note>}
        {delegates.length > 0 && (
          <Note>
            {t('Delegate: {{names}}', {
              names: delegates.map(delegate => delegate.fullName).join(', '),
            })}
          </Note>
        )}
      </Section>
    </>
  );
}

export function TeamScreen({ navigation, route }) {
  const { id } = route.params;
  const read = useRead(readTeam, id);
  const [state, setState] = useState('open');
  const next = useNextMatches(id);
  const results = useList(
    listMatches,
    { teamId: id, state: 'reported' },
    { skip: state !== 'reported' },
  );
  const matches = { open: next, reported: results, overdue: { ...next, data: next.overdue } }[
    state
  ];
  if (!read.data)
    return (
      <Screen title={t('Team')}>
        <ReadPage read={read} />
      </Screen>
    );

  const header = (
    <>
      <Overview team={read.data} navigation={navigation} />
      <TabStrip
        options={
          next.overdue.length || state === 'overdue'
            ? optionsFrom(STATES)
            : optionsFrom(STATES, ['open', 'reported'])
        }
        value={state}
        onChange={setState}
      />
    </>
  );
  return (
    <Screen
      title={t('Team')}
      actions={
        <>
          <CalendarButton team={{ id, name: read.data.name }} />
          <FavoriteStar teamId={id} />
          <ShareButton title={read.data.name} path={`/teams/${id}`} />
        </>
      }
    >
      <ReadList read={matches} headerRead={read} header={header} empty={EMPTY[state]()}>
        {match => <MatchCard match={match} inCompetition />}
      </ReadList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { ...layout.row, gap: gap.x4 },
  words: { ...layout.fill, gap: gap.x1 },
  winBar: { gap: gap.x1 },
});
