import { roundLabel } from '@pelota/rules/rounds';
import { useNavigate } from 'react-router';
import { useList } from '../../api.js';
import { MATCHES_CSV } from '../../downloads.js';
import { Select, Time, Whole } from '../../parts/fields.jsx';
import { Action } from '../../parts/Form.jsx';
import { namedOptions } from '../../parts/options.js';
import { Part } from '../../parts/Part.jsx';
import { DrawFields, drawBody } from './Draw.jsx';
import { MatchFields, MatchTable } from './MatchTable.jsx';

const WEEKLY = { daysBetweenRounds: 7 };

const DATES = (
  <div className="grid">
    <Time name="firstAt" label="First round" />
    <Whole name="daysBetweenRounds" label="Days between rounds" />
  </div>
);

function Actions({ competition: { id, kind, matchCount, reportedCount }, teams, stages }) {
  const ofGroups = stages.filter(stage => stage.kind === 'groups');
  if (!ofGroups.length) {
    return (
      kind === 'cup' &&
      stages.length < 2 &&
      !reportedCount && (
        <Action
          main
          name={matchCount ? 'Draw again' : 'Make the draw'}
          route={`POST /staff/competitions/${id}/draw`}
          initial={{ ...WEEKLY, by: 'seeds', seedCount: 0, slotCount: teams.length }}
          toBody={drawBody}
        >
          {matchCount > 0 && (
            <p>
              The present draw, with its dates and officials, will be replaced. This cannot be
              undone.
            </p>
          )}
          {DATES}
          <DrawFields teams={teams} />
        </Action>
      )
    );
  }
  return (
    <>
      {!matchCount && (
        <Action
          main
          name="Make fixtures"
          route={`POST /staff/competitions/${id}/fixtures`}
          initial={{ ...WEEKLY, legs: 2 }}
        >
          <p>
            Enter every team first: fixtures are made once, and later matches are added one by one.
          </p>
          <Whole name="legs" label="Times that each pair meets" />
          {DATES}
        </Action>
      )}
      <Action
        name="Add match"
        route="POST /staff/matches"
        initial={{ competitionId: id, stageId: ofGroups[0].id }}
      >
        {ofGroups.length > 1 && (
          <Select name="stageId" label="Stage" options={namedOptions(ofGroups)} />
        )}
        <MatchFields competitionId={id} />
      </Action>
    </>
  );
}

export function Calendar({ competition, teams, stages }) {
  const navigate = useNavigate();
  const rounds = useList(`/competitions/${competition.id}/rounds`).data ?? [];
  const names = [...new Set(rounds.map(({ round }) => round))];
  const actions = teams.length > 1 && (
    <>
      <Actions competition={competition} teams={teams} stages={stages} />
      <button className="outline" onClick={() => navigate('plan')}>
        {competition.matchCount ? 'Add a stage' : 'Plan stages'}
      </button>
    </>
  );
  return (
    <Part title="Matches" actions={actions}>
      <MatchTable
        csv={MATCHES_CSV}
        params={{ competitionId: competition.id }}
        filters={{
          ...(stages.length > 1 && { stageId: ['Stage', namedOptions(stages)] }),
          ...(names.length > 1 && {
            round: ['Round', names.map(round => [round, roundLabel(round)])],
          }),
        }}
        empty="No matches yet. They need at least two entrants."
      />
    </Part>
  );
}
