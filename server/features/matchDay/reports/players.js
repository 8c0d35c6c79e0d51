import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { playersIn } from '@pelota/rules/report/content';
import { eligibilityMarks } from '@pelota/rules/report/eligibility';
import { among } from '../../../db/rows.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { playersForMatch } from '../matchWeek/eligibility.js';

export const playerIdsIn = content => playersIn(content).map(player => player.userId);

export const rosterPlayers = async (db, match) =>
  (await membersOfTeams(db, teamIdsOf(match))).filter(member => member.role === 'player');

export const marksOf = async (call, match, content) =>
  eligibilityMarks(
    content,
    match,
    await playersForMatch(call, match, among('users.id', playerIdsIn(content))),
  );

/**
 * Field errors for those whom a draft newly lists and who cannot have been players: staff, sign-ups
 * that wait for validation, and the match's own referees. Any other member is at worst marked.
 */
export async function unlistableErrors(db, content, { officials, report }) {
  const members = await db
    .selectFrom('users')
    .select('id')
    .where(among('id', playerIdsIn(content)))
    .where('roles', '<>', 'staff')
    .where('validationStatus', '<>', 'pending')
    .execute();
  const referees = officials.filter(({ role }) => role !== 'delegate').map(({ userId }) => userId);
  const listable = [
    ...playerIdsIn(report),
    ...members.map(({ id }) => id).filter(id => !referees.includes(id)),
  ];
  const named = [
    ...content.starters.map(({ userId }, index) => [`starters.${index}`, userId]),
    ...content.substitutions.map(({ inId }, index) => [`substitutions.${index}`, inId]),
  ];
  return Object.fromEntries(
    named
      .filter(([, userId]) => !listable.includes(userId))
      .map(([path]) => [path, t('This person is not a validated player.')]),
  );
}
