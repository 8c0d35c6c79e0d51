import { t } from '@pelota/rules/language';
import { matchName, teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { useState } from 'react';
import { Select, SelectFrom } from '../../../components/fields.jsx';
import { PaperDialog } from './PaperDialog.jsx';
import { RulingAction } from './RulingAction.jsx';
import { NEITHER, asSeen, isPaperResult, sideOptions, winnerIn } from './terms.js';

const Award = ({ match }) => (
  <RulingAction
    name={t('Award|verb')}
    title={t('Award {{match}}', { match: matchName(match) })}
    competitionId={match.competitionId}
    initial={{ seen: asSeen(match) }}
    termsOf={values => values.winner && { kind: 'award', ...values.seen, winner: winnerIn(values) }}
  >
    <p>{t('It will count as a walkover. Any signed report stays as it is.')}</p>
    <Select
      name="winner"
      label={t('Award it to')}
      options={[...sideOptions(match), [NEITHER, t('Neither side')]]}
    />
  </RulingAction>
);

function PaperResult({ match }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <button className="outline" onClick={() => setOpen(true)}>
        {isPaperResult(match) ? t('Correct result') : t('Enter paper result')}
      </button>
      {open && <PaperDialog match={match} onClose={() => setOpen(false)} />}
    </>
  );
}

function Replace({ match }) {
  const known = teamIdsOf(match).filter(Boolean);
  const reserves = rows =>
    rows
      .filter(row => !row.stillIn && !row.withdrawn && !known.includes(row.teamId))
      .map(row => [row.teamId, row.name]);
  return (
    <RulingAction
      name={t('Replace a team')}
      title={t('Replace a team in {{match}}', { match: matchName(match) })}
      competitionId={match.competitionId}
      termsOf={({ teamId, byTeamId }) =>
        teamId && byTeamId && { kind: 'replacement', matchId: match.id, teamId, byTeamId }
      }
    >
      <Select
        name="teamId"
        label={t('Team that leaves')}
        options={known.map(id => [id, teamName(match, id)])}
      />
      <SelectFrom
        name="byTeamId"
        label={t('Team that takes its place')}
        url={`/competitions/${match.competitionId}/standings`}
        toOptions={reserves}
      />
      <p className="quiet">{t("A reserve must first be added to the competition's teams.")}</p>
    </RulingAction>
  );
}

/** Offered for a tie of a knockout that has a known side and has not been played. */
export const ReplaceTeam = ({ match }) =>
  match.bracketSlot !== null &&
  teamIdsOf(match).some(Boolean) &&
  (!match.ending || match.ruling?.kind === 'withdrawal') && <Replace match={match} />;

/** The rulings that give a match its result. Each replaces any that it has. */
export function MatchRulings({ match, hasSignedVersion }) {
  return (
    <>
      {!match.annulled && !hasSignedVersion && <PaperResult match={match} />}
      {!match.annulled && <Award match={match} />}
    </>
  );
}
