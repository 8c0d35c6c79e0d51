import { MEMBER_ROLES, roleErrors } from '@pelota/rules/accounts';
import { t } from '@pelota/rules/language';
import { matchTitle } from '@pelota/rules/matches';
import { conflict, invalid } from '../../../http/errors.js';
import { changeCompetition } from '../../competitions/facts/change.js';
import { getMatch } from '../../competitions/matches/matches.js';
import { getMember, holdRegister, updateUser } from '../../people/accounts/users.js';
import { closeRecord } from './closing.js';
import { lockCompetitionsOf } from './competitions.js';
import { applyToReferences } from './references.js';
import { holding } from './steps.js';

async function refuseIfBothPlayed(db, one, other) {
  const playedBy = ({ id }) =>
    db.selectFrom('appearances').select('matchId').where('userId', '=', id);
  const drafted = db
    .selectFrom('reports')
    .select('matchId')
    .where('status', '=', 'draft')
    .where(holding('content', one.id))
    .where(holding('content', other.id));
  const shared = await playedBy(one).intersect(playedBy(other)).union(drafted).executeTakeFirst();
  if (shared)
    throw conflict(
      'played_same_match',
      t('These records cannot be merged, because both are players of one match: {{match}}.', {
        match: matchTitle(await getMatch(db, shared.matchId)),
      }),
      shared,
    );
}

/** The roles that staff have validated in either record, where one person may hold them all. */
function standingOf(person, into) {
  const validated = [person, into].filter(each => each.validationStatus === 'validated');
  const roles = MEMBER_ROLES.filter(role => validated.some(each => each.roles.includes(role)));
  if (!roles.length || roleErrors(roles).roles || into.validationStatus === 'rejected') return {};
  return { roles: roles.join(','), validationStatus: 'validated' };
}

/** Moves everything of one record to another, and leaves the first as a pointer to it. */
export async function mergeMember(call, id, intoId) {
  const { db } = call;
  if (id === intoId) throw invalid({ intoId: t('Choose another record to merge this one into.') });
  await holdRegister(db);
  const [person, into] = [await getMember(db, id), await getMember(db, intoId)];
  const competitionIds = await lockCompetitionsOf(db, [id, intoId]);
  await refuseIfBothPlayed(db, person, into);

  const takesAddress = !into.email;
  await applyToReferences('merge', { db, person, into, takesAddress });
  await closeRecord(call, person, { mergedIntoId: intoId });
  await updateUser(db, into, {
    clubId: into.clubId ?? person.clubId,
    ...standingOf(person, into),
    ...(takesAddress &&
      person.email && {
        email: person.email,
        emailConfirmedAt: person.emailConfirmedAt ?? into.emailConfirmedAt,
      }),
  });
  for (const competitionId of competitionIds)
    await changeCompetition(call, competitionId, ({ teams }) => {
      for (const team of teams)
        if (team.playerId === id) Object.assign(team, { playerId: intoId, name: into.fullName });
    });
  return getMember(db, intoId);
}
