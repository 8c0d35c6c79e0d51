import { isOpenLeague, plannedCount } from '@pelota/rules/competition/stages';
import { shortRoundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { useNavigate } from 'react-router';
import { useList } from '../../api.js';
import { MATCHES_CSV } from '../../downloads.js';
import { Select, Whole } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';
import { stageOptions } from '../../components/options.js';
import { Section } from '../../components/Section.jsx';
import { useClock } from '../../time.js';
import { DateFields, newCalendar, rememberCalendar } from './DateFields.jsx';
import { Draw } from './Draw.jsx';
import { MatchFields, MatchTable, OWN_COLUMNS } from './MatchTable.jsx';

const MOST_ROUNDS = 100;

/** A stage's calendar, from its next round on. */
function calendarFromNow({ calendar }, clock) {
  const ahead =
    calendar && clock.roundTimes(calendar, MOST_ROUNDS).find(time => Date.parse(time) > Date.now());
  return { ...calendar, firstAt: ahead ?? '' };
}

function Fixtures({
  competition: { id, kind, matchCount, reportedCount },
  teams,
  stages: [stage],
  was,
  onDone,
}) {
  const path = `/staff/competitions/${id}/fixtures`;
  const clock = useClock();
  async function submit(values, send) {
    await send(`POST ${path}`, values);
    if (!values.existing) rememberCalendar(values);
  }
  const action = (name, existing, words) => (
    <Action
      main={!existing}
      onDone={onDone}
      name={name}
      submit={submit}
      initial={{
        ...newCalendar(),
        ...(existing && calendarFromNow(stage, clock)),
        legs: stage.legs ?? 2,
        existing,
        was,
      }}
    >
      <p>{words}</p>
      <Whole name="legs" label={t('Times that each pair meets')} />
      <DateFields path={path} />
    </Action>
  );
  if (!matchCount)
    return action(
      t('Make fixtures'),
      undefined,
      t('Enter the teams first. Fixtures can be made again until there is a result.'),
    );
  if (kind === 'cup' || stage.kind !== 'groups') return null;
  return (
    <>
      {isOpenLeague(stage) &&
        !reportedCount &&
        action(
          t('Make fixtures again'),
          'replace',
          t(
            'The present matches, with their dates, lineups and officials, will be replaced, and everyone will be told. This cannot be undone.',
          ),
        )}
      {(!stage.legs ||
        stage.matchCount < plannedCount(stage, teams) ||
        stage.withoutMatches.length > 0) &&
        action(
          t('Add missing matches'),
          'keep',
          t(
            'The present matches stay as they are. Those still missing, as after a late entry, take free turns in the rounds from the date below, so a team may play twice in one.',
          ),
        )}
    </>
  );
}

/** The ways to make a competition's matches: its fixtures or its draw. */
export function Scheduling({ competition, teams, stages, onDone }) {
  const { id, kind, matchCount, reportedCount } = competition;
  const matches = useList('/staff/matches', { competitionId: id }).data;
  if (!matches) return null;
  // A dialog keeps this from when it was opened, so that it cannot replace a colleague's work unseen.
  const was = { matchCount, matchId: matches[0]?.id };
  const shared = { competition, teams, was, onDone };
  if (stages.some(stage => stage.kind === 'groups'))
    return <Fixtures {...shared} stages={stages} />;
  return (
    kind === 'cup' && stages.length < 2 && !reportedCount && <Draw {...shared} stage={stages[0]} />
  );
}

function AddMatch({ competition: { id }, stages }) {
  const ofGroups = stages.filter(stage => stage.kind === 'groups');
  if (!ofGroups.length) return null;
  return (
    <Action
      name={t('Add match')}
      route="POST /staff/matches"
      initial={{ competitionId: id, stageId: ofGroups[0].id }}
    >
      {ofGroups.length > 1 && (
        <Select name="stageId" label={t('Stage')} options={stageOptions(ofGroups)} />
      )}
      <MatchFields competitionId={id} />
    </Action>
  );
}

export function PlanStages({ competition }) {
  const navigate = useNavigate();
  return (
    <button className="outline" onClick={() => navigate('plan')}>
      {competition.matchCount ? t('Add a stage') : t('Plan stages')}
    </button>
  );
}

export function Calendar({ competition, teams, stages }) {
  const rounds = useList(`/competitions/${competition.id}/rounds`).data ?? [];
  const roundOptions = [...new Map(rounds.map(each => [each.round, shortRoundTitle(each)]))];
  const actions = teams.length > 1 && (
    <>
      <Scheduling competition={competition} teams={teams} stages={stages} />
      <AddMatch competition={competition} stages={stages} />
      <PlanStages competition={competition} />
    </>
  );
  return (
    <Section title={t('Matches')} actions={actions}>
      <MatchTable
        columns={OWN_COLUMNS}
        csv={MATCHES_CSV}
        params={{ competitionId: competition.id }}
        filters={{
          ...(stages.length > 1 && { stageId: [t('Stage'), stageOptions(stages)] }),
          ...(roundOptions.length > 1 && {
            round: [t('Round'), roundOptions],
          }),
        }}
        empty={
          teams.length > 1
            ? t('No matches yet')
            : t('No matches yet. They need at least two entrants.')
        }
      />
    </Section>
  );
}
