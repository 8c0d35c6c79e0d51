import { shortRoundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { compareNames } from '@pelota/rules/text/names';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { PillStrip } from '../../../components/Choices';
import { Icon } from '../../../components/Icon';
import { MatchCard } from '../../../components/match/MatchCard';
import { Picker } from '../../../components/Picker';
import { FittedName } from '../../../components/player/FittedName';
import { ReadList } from '../../../components/ReadPage';
import { Callout } from '../../../components/RowCard';
import { Touch } from '../../../components/Touch';
import { ownTouches } from '../../../services/ownTouches';
import { useScreenReader } from '../../../services/screenReader';
import { corner, gap, layout, palette } from '../../../theme';
import { matchesOf, playsIn } from '../geometry';
import { useBracketView } from '../useBracketView';
import { BracketCanvas } from './BracketCanvas';
import { asMatch } from './TieCard';

function TeamFollower({ teams, ownId, followedId, onFollow }) {
  const [choosing, setChoosing] = useState(false);
  const followed = teams.find(team => team.teamId === followedId);
  const options = () =>
    teams
      .map(({ teamId, name }) => ({ value: teamId, title: name }))
      .sort((a, b) => compareNames(a.title, b.title));
  return (
    <>
      <Touch
        label={followed ? t('Following {{name}}', { name: followed.name }) : t('Follow a team')}
        style={styles.follower}
        onPress={() => setChoosing(true)}
      >
        <Icon name="magnify" size={20} tone={followed ? 'brand' : 'muted'} />
        <View style={layout.fill}>
          <FittedName
            oneLine
            name={followed?.name ?? t('Follow a team')}
            width={Infinity}
            size={14}
            tone={followed ? 'brand' : 'bright'}
          />
        </View>
      </Touch>
      {ownId && (
        <IconButton
          icon="shield-account"
          tone="brand"
          label={t('My team')}
          onPress={() => onFollow(ownId)}
        />
      )}
      {choosing && (
        <Picker
          title={t('Follow a team')}
          options={[{ value: null, title: t('Nobody') }, ...options()]}
          value={followedId}
          onChange={onFollow}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function Bracket({ read, myTeamIds, followedId, onFollow }) {
  const bracket = read.data;
  const cup = useMemo(() => matchesOf(bracket), [bracket]);
  const teams = useMemo(() => {
    const sides = [...bracket.rounds.flatMap(({ ties }) => ties), bracket.thirdPlace].flatMap(
      tie => [tie?.home, tie?.away],
    );
    return [
      ...new Map(sides.filter(side => side?.teamId).map(side => [side.teamId, side])).values(),
    ];
  }, [bracket]);
  const champion = teams.find(team => team.teamId === bracket.championId);
  const [frame, setFrame] = useState(null);
  const view = useBracketView(cup, frame, followedId);
  const [listChosen, setListChosen] = useState(null);
  const screenReader = useScreenReader();
  const listed = listChosen ?? screenReader;
  const { round } = view;
  const followedFirst = (a, b) => playsIn(followedId, b) - playsIn(followedId, a);

  function follow(teamId) {
    onFollow(teamId);
    if (teamId) view.showTeam(teamId);
  }
  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }) {
    if (width && height && (width !== frame?.width || height !== frame.height))
      setFrame({ width, height });
  }

  return (
    <>
      {cup.rounds.length > 1 && (
        <PillStrip
          label={t('Round|of a knockout')}
          options={cup.rounds.map((each, value) => ({ value, title: shortRoundTitle(each) }))}
          value={round}
          onChange={view.showRound}
        />
      )}
      {listed ? (
        <ReadList
          read={{
            data: [...cup.rounds[round].matches].sort(followedFirst).map(asMatch),
            refetch: read.refetch,
          }}
          header={
            champion && <Callout icon="trophy" title={champion.name} detail={t('Champion')} />
          }
        >
          {match => <MatchCard match={match} inCompetition followedId={followedId} />}
        </ReadList>
      ) : (
        <View ref={ownTouches} testID="bracket-frame" style={styles.frame} onLayout={measure}>
          {frame && (
            <BracketCanvas
              view={view}
              rounds={cup.rounds}
              frame={frame}
              litId={followedId}
              champion={champion}
            />
          )}
        </View>
      )}
      <View style={styles.tools}>
        {listed ? (
          <Button
            small
            kind="quiet"
            icon="tournament"
            title={t('Show as a drawing')}
            style={layout.grow}
            onPress={() => setListChosen(false)}
          />
        ) : (
          <>
            <TeamFollower
              teams={teams}
              ownId={teams.find(team => myTeamIds.includes(team.teamId))?.teamId}
              followedId={followedId}
              onFollow={follow}
            />

            <IconButton
              icon="format-list-bulleted"
              label={t('Show as a list, round by round')}
              onPress={() => setListChosen(true)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  follower: {
    ...layout.row,
    ...layout.fill,
    paddingHorizontal: gap.x3,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
  frame: { flex: 1, marginTop: gap.x1, overflow: 'hidden' },
  tools: {
    ...layout.row,
    paddingHorizontal: gap.x3,
    paddingVertical: gap.x1,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
});
