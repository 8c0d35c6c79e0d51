import { matchesOf, playsIn } from '@pelota/rules/competition/drawing/tree';
import { shortRoundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { PillStrip } from '../../../components/Choices';
import { ReadList } from '../../../components/ReadPage';
import { Callout } from '../../../components/RowCard';
import { ownTouches } from '../../../services/ownTouches';
import { useScreenReader } from '../../../services/screenReader';
import { PHONE_WIDTH, gap, layout, palette } from '../../../theme';
import { useBracketView } from '../useBracketView';
import { BracketCanvas } from './BracketCanvas';
import { BracketMap } from './BracketMap';
import { TeamFollower } from './TeamFollower';
import { TieListCard } from './TieCard';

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
  const champion = cup.hasChampion
    ? teams.find(team => team.teamId === bracket.championId)
    : undefined;
  const [frame, setFrame] = useState(null);
  const view = useBracketView(cup, frame, followedId);
  const [listChosen, setListChosen] = useState(null);
  const screenReader = useScreenReader();
  const listed = listChosen ?? screenReader;
  const [mapChosen, setMapChosen] = useState(false);
  const mapped = mapChosen && !listed;
  const wide = frame?.width > PHONE_WIDTH + gap.x8;
  const hasRounds = cup.rounds.length > 1 && (listed || !(mapped || (wide && view.showsAll)));
  const { round } = view;
  const followedFirst = (a, b) => playsIn(followedId, b) - playsIn(followedId, a);

  function follow(teamId) {
    onFollow(teamId);
    if (teamId) view.showTeam(teamId);
  }
  function pick(match) {
    view.showMatch(match);
    setMapChosen(false);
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
      {hasRounds && (
        <PillStrip
          label={t('Round|of a knockout')}
          options={cup.rounds.map((each, value) => ({ value, title: shortRoundTitle(each) }))}
          value={round}
          style={wide ? styles.centred : layout.column}
          onChange={view.showRound}
        />
      )}
      {listed ? (
        <View style={[layout.fill, layout.column]}>
          <ReadList
            read={{
              data: [...cup.rounds[round].matches].sort(followedFirst),
              refetch: read.refetch,
            }}
            keyOf={tie => tie.matchId}
            header={
              champion && <Callout icon="trophy" title={champion.name} detail={t('Champion')} />
            }
          >
            {tie => <TieListCard tie={tie} followedId={followedId} />}
          </ReadList>
        </View>
      ) : (
        <View ref={ownTouches} testID="bracket-frame" style={styles.frame} onLayout={measure}>
          {frame && mapped && (
            <BracketMap
              cup={cup}
              frame={frame}
              litId={followedId}
              champion={champion}
              onPick={pick}
            />
          )}
          {frame && !mapped && (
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
      <View style={styles.bar}>
        <View style={[styles.tools, layout.column]}>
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
              {(mapped || !view.showsAll) && (
                <IconButton
                  icon={mapped ? 'arrow-collapse' : 'arrow-expand-all'}
                  tone={mapped ? 'brand' : 'bright'}
                  label={mapped ? t('Show round by round') : t('Show the whole bracket')}
                  onPress={() => setMapChosen(!mapped)}
                />
              )}
              <IconButton
                icon="format-list-bulleted"
                label={t('Show as a list, round by round')}
                onPress={() => setListChosen(true)}
              />
            </>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center', maxWidth: '100%' },
  frame: { flex: 1, marginTop: gap.x1, overflow: 'hidden' },
  tools: {
    ...layout.row,
    paddingHorizontal: gap.x3,
    paddingVertical: gap.x1,
  },
  bar: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
});
