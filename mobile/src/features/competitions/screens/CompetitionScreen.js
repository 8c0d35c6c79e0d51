import { openingStage } from '@pelota/rules/competition/qualifying';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { TAB_TITLES, scopeLine, tabsOf } from '@pelota/rules/screens/competition';
import { StyleSheet, View } from 'react-native';
import { useList, useRead } from '../../../api/hooks';
import { useKeptPlace } from '../../../api/live';
import { PillStrip, TabStrip } from '../../../components/Choices';
import { ReadPage, readTogether } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { ShareButton } from '../../../components/ShareButton';
import { gap, layout, palette } from '../../../theme';
import { optionsFrom } from '../../../utils/options';
import { BracketTab } from '../../cups/components/BracketTab';
import { RankingsTab } from '../../rankings/components/Ranking';
import { StandingsTab } from '../../standings/components/StandingsTab';
import { listStages } from '../../standings/endpoints';
import { ResultsTab } from '../components/ResultsTab';
import { readCompetition } from '../endpoints';

const TABS = {
  standings: StandingsTab,
  results: ResultsTab,
  bracket: BracketTab,
  rankings: RankingsTab,
};

export function CompetitionScreen({ navigation, route: { params } }) {
  const read = useRead(readCompetition, params.id);
  const stagesRead = useList(listStages, params.id);
  const [competition, stages] = [read.data, stagesRead.data];
  const opening = stages && openingStage(stages);
  const keptId = useKeptPlace(opening?.id);
  if (!competition || !stages)
    return (
      <Screen title={competition?.name ?? t('Competition')}>
        <ReadPage
          read={{
            ...readTogether(read, stagesRead),
            data: undefined,
            error: read.error ?? stagesRead.error,
          }}
        />
      </Screen>
    );

  const stage = stages.find(({ id }) => id === (params.stageId ?? keptId)) ?? opening;
  const tabs = tabsOf(competition, stage, stages);
  const tab = tabs.includes(params.tab) ? params.tab : tabs[0];
  const Tab = TABS[tab];
  return (
    <Screen
      wide
      title={competition.name}
      subtitle={scopeLine(competition)}
      actions={
        <ShareButton
          title={competition.name}
          path={`/competitions/${competition.id}`}
          onPrint={() => navigation.push('WallSheet', { id: competition.id })}
        />
      }
    >
      {stages.length > 1 && (
        <PillStrip
          label={t('Stage')}
          options={stages.map(each => ({ value: each.id, title: stageTitle(each) }))}
          value={stage.id}
          style={[layout.column, styles.stages]}
          onChange={stageId =>
            navigation.setParams({ stageId, tab: tab === 'results' ? tab : undefined })
          }
        />
      )}
      <View style={styles.tabs}>
        <TabStrip
          style={layout.column}
          options={optionsFrom(TAB_TITLES, tabs)}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      </View>
      <View style={[layout.fill, tab !== 'bracket' && layout.column]}>
        <Tab
          key={stage?.id}
          competition={competition}
          stages={stages}
          stage={stage}
          followedId={params.follow ?? null}
          onFollow={teamId => navigation.setParams({ follow: teamId ?? undefined })}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stages: { marginTop: -gap.x2, marginBottom: gap.x2 },
  tabs: { backgroundColor: palette.raised },
});
