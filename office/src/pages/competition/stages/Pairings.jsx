import { bracketTieTitle, titleInTie } from '@pelota/rules/competition/stageText';
import { tieLine } from '@pelota/rules/competition/tieText';
import { headed, t } from '@pelota/rules/language';
import { matchTitle, scoreLine, sideOf, teamIdsOf } from '@pelota/rules/match/matches';
import { MATCH_STATE_TITLES } from '@pelota/rules/match/state';
import { Link } from 'react-router';
import { useRead } from '../../../api.js';
import { Loaded } from '../../../components/Loaded.jsx';
import { Rows } from '../../../components/Table.jsx';
import { When } from '../../../components/When.jsx';
import { DrawNote } from './DrawNote.jsx';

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

function matchResult(match) {
  if (match.ending) return scoreLine(match);
  return match.state === 'scheduled' ? (
    <When at={match.scheduledAt} />
  ) : (
    MATCH_STATE_TITLES[match.state]
  );
}

/** A tie of several matches: where it stands, and then each of them. */
const matchesCell = tie => (
  <>
    {tieLine(tie)}
    {tie.matches.map(match => (
      <small key={match.id} className="quiet line">
        {titleInTie(match)}
        {teamIdsOf(match).every(Boolean) && (
          <>
            {' · '}
            <Link to={`/reports/${match.id}`}>{matchTitle(match)}</Link>
          </>
        )}
        {' · '}
        {matchResult(match)}
      </small>
    ))}
  </>
);

const COLUMNS = headed({
  'Tie|of a knockout': bracketTieTitle,
  'Home|side': tie => sideCell(tie, 'home'),
  'Away|side': tie => sideCell(tie, 'away'),
  Result: tie => (tie.matches ? matchesCell(tie) : resultCell(tie)),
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
