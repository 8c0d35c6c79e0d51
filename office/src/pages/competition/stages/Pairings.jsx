import { bracketTieTitle } from '@pelota/rules/competition/stageText';
import { headed, t } from '@pelota/rules/language';
import { scoreLine, sideOf } from '@pelota/rules/match/matches';
import { MATCH_STATE_TITLES } from '@pelota/rules/match/state';
import { useRead } from '../../../api.js';
import { Loaded } from '../../../components/Loaded.jsx';
import { Rows } from '../../../components/Table.jsx';
import { When } from '../../../components/When.jsx';
import { DrawNote } from '../Draw.jsx';

function sideCell(tie, side) {
  const team = tie[side];
  if (!team) return <span className="quiet">{sideOf(tie, side).name}</span>;
  return team.teamId === tie.winnerId ? <strong>{team.name}</strong> : team.name;
}

function resultCell(tie) {
  if (tie.ending) return scoreLine(tie);
  if (tie.state === 'scheduled') return null;
  return (
    <span className="quiet">
      {MATCH_STATE_TITLES[tie.state]}
      {tie.state === 'stopped' && (
        <>
          {' · '}
          <When at={tie.scheduledAt} />
        </>
      )}
    </span>
  );
}

const COLUMNS = headed({
  'Tie|of a knockout': bracketTieTitle,
  'Home|side': tie => sideCell(tie, 'home'),
  'Away|side': tie => sideCell(tie, 'away'),
  Result: resultCell,
});

export function Pairings({ competition, teams, stages, stage }) {
  return (
    <Loaded read={useRead(`/competitions/${competition.id}/bracket?stageId=${stage.id}`)}>
      {({ rounds, thirdPlace, lot }) => (
        <>
          {stages.length === 1 && <DrawNote lot={lot} stage={stage} teams={teams} />}
          <Rows
            rows={[...rounds.flatMap(round => round.ties), thirdPlace].filter(tie => tie?.matchId)}
            columns={COLUMNS}
            empty={t('Too few teams reached this stage.')}
          />
        </>
      )}
    </Loaded>
  );
}
