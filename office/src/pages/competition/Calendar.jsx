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
import { DateFields, WEEKLY } from './DateFields.jsx';
import { Draw } from './Draw.jsx';
import { MatchFields, MatchTable } from './MatchTable.jsx';

function Fixtures({
  competition: { id, kind, matchCount, reportedCount },
  teams,
  stages: [stage],
  was,
}) {
  const action = (name, existing, words) => (
    <Action
      main={!existing}
      name={name}
      route={`POST /staff/competitions/${id}/fixtures`}
      initial={{ ...WEEKLY, legs: stage.legs ?? 2, existing, was }}
    >
      <p>{words}</p>
      <Whole name="legs" label={t('Times that each pair meets')} />
      <DateFields />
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
            'The present matches stay as they are. Those still missing, as after a late entry, are added in new rounds from the date below.',
          ),
        )}
    </>
  );
}

function Actions({ competition, teams, stages, was }) {
  const { id, kind, reportedCount } = competition;
  const ofGroups = stages.filter(stage => stage.kind === 'groups');
  if (!ofGroups.length) {
    return (
      kind === 'cup' &&
      stages.length < 2 &&
      !reportedCount && <Draw competition={competition} teams={teams} stage={stages[0]} was={was} />
    );
  }
  return (
    <>
      <Fixtures was={was} competition={competition} teams={teams} stages={stages} />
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
    </>
  );
}

export function Calendar({ competition, teams, stages }) {
  const navigate = useNavigate();
  const rounds = useList(`/competitions/${competition.id}/rounds`).data ?? [];
  const roundOptions = [...new Map(rounds.map(each => [each.round, shortRoundTitle(each)]))];
  // A dialog keeps this from when it was opened, so that it cannot replace a colleague's work unseen.
  const matches = useList('/staff/matches', { competitionId: competition.id }).data;
  const was = { matchCount: competition.matchCount, matchId: matches?.[0]?.id };
  const actions = teams.length > 1 && (
    <>
      {matches && <Actions competition={competition} teams={teams} stages={stages} was={was} />}
      <button className="outline" onClick={() => navigate('plan')}>
        {competition.matchCount ? t('Add a stage') : t('Plan stages')}
      </button>
    </>
  );
  return (
    <Section title={t('Matches')} actions={actions}>
      <MatchTable
        csv={MATCHES_CSV}
        params={{ competitionId: competition.id }}
        filters={{
          ...(stages.length > 1 && { stageId: [t('Stage'), stageOptions(stages)] }),
          ...(roundOptions.length > 1 && {
            round: [t('Round'), roundOptions],
          }),
        }}
        empty={t('No matches yet. They need at least two entrants.')}
      />
    </Section>
  );
}
