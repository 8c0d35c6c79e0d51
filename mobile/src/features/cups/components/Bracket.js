import { compareText, fold } from '@pelota/rules/text';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { PillStrip } from '../../../components/Choices';
import { MatchCard } from '../../../components/match/MatchCard';
import { Picker } from '../../../components/Picker';
import { ReadList } from '../../../components/ReadPage';
import { Callout } from '../../../components/RowCard';
import { ownTouches } from '../../../services/ownTouches';
import { useScreenReader } from '../../../services/screenReader';
import { gap, layout, palette } from '../../../theme';
import { useNarrow } from '../../../utils/useNarrow';
import { matchesOf } from '../geometry';
import { useBracketView } from '../useBracketView';
import { BracketCanvas } from './BracketCanvas';
import { asMatch } from './TieCard';

const ZOOM = 1.5;
const WIDTH_FOR_WORDS = 370;

function TeamFollower({ teams, ownId, followedId, onFollow }) {
  const [choosing, setChoosing] = useState(false);
  const narrow = useNarrow(WIDTH_FOR_WORDS);
  const options = () =>
    teams
      .map(({ teamId, name }) => ({ value: teamId, title: name }))
      .sort((a, b) => compareText(fold(a.title), fold(b.title)));
  return (
    <>
      {narrow ? (
        <IconButton icon="magnify" label="Follow a team" onPress={() => setChoosing(true)} />
      ) : (
        <Button
          small
          kind="quiet"
          title="Follow a team"
          style={layout.fill}
          onPress={() => setChoosing(true)}
        />
      )}
      {ownId && (
        <IconButton
          icon="shield-account"
          tone="brand"
          label="My team"
          onPress={() => onFollow(ownId)}
        />
      )}
      {choosing && (
        <Picker
          title="Follow a team"
          options={[{ value: null, title: 'Nobody' }, ...options()]}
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
  const round = listed ? Math.min(view.round ?? 0, cup.rounds.length - 1) : view.round;

  function follow(teamId) {
    onFollow(teamId);
    if (teamId) view.showTeam(teamId);
  }
  function measure({
    nativeEvent: {
      layout: { width, height },
    },
  }) {
    if (width && (width !== frame?.width || height !== frame.height)) setFrame({ width, height });
  }

  return (
    <>
      <PillStrip
        label="Round"
        options={cup.rounds.map(({ name }, value) => ({ value, title: name }))}
        value={round}
        onChange={view.showRound}
      />
      {listed ? (
        <ReadList
          read={{ data: cup.rounds[round].matches.map(asMatch), refetch: read.refetch }}
          header={champion && <Callout icon="trophy" title={champion.name} detail="Champion" />}
        >
          {match => <MatchCard match={match} inCompetition followedId={followedId} />}
        </ReadList>
      ) : (
        <View ref={ownTouches} testID="bracket-frame" style={styles.frame} onLayout={measure}>
          {frame && (
            <BracketCanvas
              ref={view.canvas}
              drawing={view.drawing}
              target={view.target}
              frame={frame}
              litId={followedId}
              champion={champion}
              decided={view.decided}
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
            title="Show as a drawing"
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

            <IconButton icon="minus" label="Zoom out" onPress={() => view.zoom(1 / ZOOM)} />
            <IconButton icon="plus" label="Zoom in" onPress={() => view.zoom(ZOOM)} />
            <IconButton
              icon="fit-to-screen-outline"
              label="Fit the whole bracket"
              onPress={view.showWhole}
            />
            <IconButton
              icon="format-list-bulleted"
              label="Show as a list, round by round"
              onPress={() => setListChosen(true)}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginTop: gap.x1, overflow: 'hidden' },
  tools: {
    ...layout.row,
    justifyContent: 'space-around',
    gap: gap.x1,
    padding: gap.x2,
    borderTopWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
});
