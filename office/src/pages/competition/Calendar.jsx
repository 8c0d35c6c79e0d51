import { roundLabel } from '@pelota/rules/rounds';
import { useList } from '../../api.js';
import { Time, Whole } from '../../parts/fields.jsx';
import { Action } from '../../parts/Form.jsx';
import { Part } from '../../parts/Part.jsx';
import { DrawFields, DrawNote, drawBody } from './Draw.jsx';
import { MatchFields, MatchTable } from './MatchTable.jsx';

const WEEKLY = { daysBetweenRounds: 7 };

const DATES = (
  <div className="grid">
    <Time name="firstAt" label="First round" />
    <Whole name="daysBetweenRounds" label="Days between rounds" />
  </div>
);

function Actions({ competition: { id, kind, matchCount, reportedCount }, teams }) {
  if (teams.length < 2) return null;
  if (kind === 'cup') {
    return (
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
      <Action name="Add match" route="POST /staff/matches" initial={{ competitionId: id }}>
        <MatchFields competitionId={id} />
      </Action>
    </>
  );
}

export function Calendar({ competition, teams }) {
  const rounds = (useList(`/competitions/${competition.id}/rounds`).data ?? []).map(({ round }) => [
    round,
    roundLabel(round),
  ]);
  return (
    <Part title="Matches" actions={<Actions competition={competition} teams={teams} />}>
      {competition.kind === 'cup' && <DrawNote competitionId={competition.id} teams={teams} />}
      <MatchTable
        params={{ competitionId: competition.id }}
        filters={rounds.length > 1 ? { round: ['Round', rounds] } : {}}
        empty="No matches yet. They need at least two entrants."
      />
    </Part>
  );
}
