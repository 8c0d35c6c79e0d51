import { teamsLeftOut } from '@pelota/rules/competition/stages';
import { t } from '@pelota/rules/language';
import { useNavigate } from 'react-router';
import { toTab } from '../../components/Tabs.jsx';
import { PlanStages, Scheduling } from './Calendar.jsx';
import { useRulings } from './rulings/useRulings.js';
import { CAUSES } from './stages/HeldUp.jsx';

const namesOf = teams => teams.map(team => team.name).join(', ');

function whatIsLacking({ competition, teams, stages }, replacing) {
  if (!competition.matchCount)
    return teams.length > 1 && t('Once everyone is entered, make the matches.');
  const [{ closed, withoutMatches }] = stages;
  if (withoutMatches.length && !closed) return CAUSES.unmatched(namesOf(withoutMatches));
  // Once play has begun, a team that is in no stage is taken for a reserve.
  const leftOut = teamsLeftOut(stages, teams).filter(({ id }) => !replacing.includes(id));
  return (
    !competition.reportedCount &&
    leftOut.length > 0 &&
    t('In no group or tie, and so with no matches: {{list}}.', { list: namesOf(leftOut) })
  );
}

/** Under the teams: the way to give matches to those that have none, which then shows them. */
export function NextStep(context) {
  const { competition } = context;
  const navigate = useNavigate();
  const replacing = useRulings(competition.id).map(ruling => ruling.byTeamId);
  const words = whatIsLacking(context, replacing);
  if (!words) return null;
  return (
    <div className="bar callout next">
      <p>{words}</p>
      <Scheduling {...context} onDone={() => navigate(toTab('matches'))} />
      {!competition.matchCount && <PlanStages competition={competition} />}
    </div>
  );
}
