// What no change to a competition may bring about.
import { roundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/match/matches';
import { conflict } from '../../../http/errors.js';
import { matchDescriber } from './match.js';

function refuseContradictions({ contradicted: [matchId] }, stored) {
  if (!matchId) return;
  const match = matchDescriber(stored)(stored.matches.find(({ id }) => id === matchId));
  throw conflict(
    'later_match_played',
    t(
      'This changes who went on, but a later match ({{round}}) already has a result: {{match}}. Staff must withdraw that result first.',
      { round: roundTitle(match), match: matchTitle(match) },
    ),
    { matchId },
  );
}

function refuseDoubles({ doubled: [replacement] }, { teams }) {
  if (!replacement) return;
  const { name } = teams.find(({ id }) => id === replacement.byTeamId);
  throw conflict(
    'team_twice',
    t('{{name}} would be in the knockout twice: in its own right, and as a replacement.', { name }),
  );
}

function refuseOrphanedRulings({ rulings, teams, stages, matches }) {
  const present = new Set([
    undefined,
    ...[...teams, ...stages, ...matches.filter(match => match.stageId)].map(each => each.id),
  ]);
  const subjectsOf = ({ stageId, matchId, teamId, byTeamId, teamIds = [] }) => [
    stageId,
    matchId,
    teamId,
    byTeamId,
    ...teamIds,
  ];
  const orphaned = rulings.find(ruling => subjectsOf(ruling).some(id => !present.has(id)));
  if (orphaned)
    throw conflict('has_ruling', t('A ruling refers to this. Revoke it first.'), {
      rulingId: orphaned.id,
    });
}

export function guard(facts, derived, stored) {
  if (facts.rulings.length) refuseOrphanedRulings(facts);
  refuseContradictions(derived, stored);
  refuseDoubles(derived, facts);
}
