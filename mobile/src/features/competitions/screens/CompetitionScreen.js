import { useRead } from '../../../api/hooks';
import { TabStrip } from '../../../components/Choices';
import { ReadPage } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { optionsOf } from '../../../utils/options';
import { BracketTab } from '../../cups/components/BracketTab';
import { RankingsTab } from '../../rankings/components/Ranking';
import { StandingsTab } from '../../standings/components/StandingsTab';
import { ResultsTab } from '../components/ResultsTab';
import { readCompetition } from '../endpoints';
import { KINDS, describeCompetition } from '../kinds';

const TABS = {
  standings: StandingsTab,
  results: ResultsTab,
  bracket: BracketTab,
  rankings: RankingsTab,
};

export function CompetitionScreen({ navigation, route }) {
  const read = useRead(readCompetition, route.params.id);
  const competition = read.data;
  if (!competition)
    return (
      <Screen title="Competition">
        <ReadPage read={read} />
      </Screen>
    );

  const { tabs } = KINDS[competition.kind];
  const tab = tabs.includes(route.params.tab) ? route.params.tab : tabs[0];
  const Tab = TABS[tab];
  return (
    <Screen title={competition.name} subtitle={describeCompetition(competition)}>
      <TabStrip
        options={optionsOf(tabs)}
        value={tab}
        onChange={value => navigation.setParams({ tab: value })}
      />
      <Tab key={competition.id} competition={competition} />
    </Screen>
  );
}
