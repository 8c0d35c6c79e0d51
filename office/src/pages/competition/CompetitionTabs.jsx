import { t } from '@pelota/rules/language';
import { isSingles } from '@pelota/rules/match/formats';
import { Tabs } from '../../components/Tabs.jsx';
import { Calendar } from './Calendar.jsx';
import { NextStep } from './NextStep.jsx';
import { Rulings } from './rulings/Rulings.jsx';
import { HeldUp, useHeldUp } from './stages/HeldUp.jsx';
import { Stages, stagesTitle } from './stages/Stages.jsx';
import { Teams } from './Teams.jsx';
import { useTab } from './useTab.js';

export function CompetitionTabs(context) {
  const { competition, teams, stages } = context;
  const { id, name, matchCount } = competition;
  const heldUp = useHeldUp(id);
  const tabs = {
    teams: {
      title: isSingles(competition) ? t('Entrants') : t('Teams'),
      count: teams.length,
      content: (
        <>
          <Teams {...context} />
          <NextStep {...context} />
        </>
      ),
    },
    matches: { title: t('Matches'), count: matchCount, content: <Calendar {...context} /> },
    stages: {
      title: stagesTitle(stages),
      warning: heldUp?.length > 0 && t('Held up|a stage'),
      content: (
        <>
          <HeldUp competitionId={id} />
          <Stages {...context} />
        </>
      ),
    },
    rulings: { title: t('Rulings'), content: <Rulings competitionId={id} /> },
  };
  const current = useTab(id, Object.keys(tabs));
  return <Tabs label={name} tabs={tabs} current={current} />;
}
