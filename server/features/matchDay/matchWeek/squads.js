// Whom a delegate can put in a lineup: the team's squad for that match, and stand-ins from its club.
import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { among } from '../../../db/rows.js';
import { invalid } from '../../../http/errors.js';
import { getMatch } from '../../competitions/matches/matches.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { validatedAs } from '../../people/accounts/users.js';
import { markedPlayers } from './eligibility.js';
import { assertSetsLineup, selectEntries } from './teamSide.js';

export const selectRosterIds = (db, teamId) =>
  db
    .selectFrom('teamMembers')
    .select('userId')
    .where('teamId', '=', teamId)
    .where('role', '=', 'player');

const selectLinedUpIds = (db, match) =>
  selectEntries(db).select('userId').where('matchId', '=', match.id);

/** A condition on `users`: on the team's roster, or already in its lineup for the match. */
export const inSquad = (db, match, teamId) => eb =>
  eb.and([
    eb('users.validationStatus', '<>', 'rejected'),
    eb.or([
      eb('users.id', 'in', selectRosterIds(db, teamId)),
      eb('users.id', 'in', selectLinedUpIds(db, match).where('teamId', '=', teamId)),
    ]),
  ]);

const inClubOf = (db, teamId) => eb =>
  eb.and([
    validatedAs('player')(eb),
    eb('users.clubId', 'in', db.selectFrom('teams').select('clubId').where('id', '=', teamId)),
  ]);

/** In a club's derby, neither side can take the other's players or delegates. */
const rivalIdsOf = async (db, match, teamId) =>
  (
    await membersOfTeams(
      db,
      teamIdsOf(match).filter(id => id !== teamId),
    )
  ).map(member => member.userId);

/** The club's players who could be added to the team's lineup, those with the fewest marks first. */
export async function listStandIns(call, { id, teamId }) {
  const { db } = call;
  const match = await getMatch(db, id);
  await assertSetsLineup(call, match, teamId);
  const rivalIds = await rivalIdsOf(db, match, teamId);
  const players = await markedPlayers(call, match, teamId, eb =>
    eb.and([
      inClubOf(db, teamId)(eb),
      eb.not(eb('users.id', 'in', selectRosterIds(db, teamId))),
      eb.not(eb('users.id', 'in', selectLinedUpIds(db, match))),
      eb.not(among('users.id', rivalIds)(eb)),
    ]),
  );
  return players.sort((a, b) => a.marks.length - b.marks.length);
}

/**
 * Gives the entries, each saying whether it is a `standIn`, or refuses one whom the team cannot pick.
 * `opposing` is the other side's lineup, whose stand-ins give way to their own team.
 */
export async function checkedPicks(db, match, teamId, entries, opposing) {
  const picked = db
    .selectFrom('users')
    .select(['id', 'fullName'])
    .where(
      among(
        'id',
        entries.map(entry => entry.userId),
      ),
    );
  const squad = await picked.where(inSquad(db, match, teamId)).execute();
  const club = await picked.where(inClubOf(db, teamId)).execute();
  const roster = await selectRosterIds(db, teamId).execute();
  const rivalIds = await rivalIdsOf(db, match, teamId);

  return entries.map((entry, index) => {
    const { userId } = entry;
    const refusal = message => invalid({ [`entries.${index}`]: message });
    const [own, clubmate] = [squad, club].map(people => people.find(({ id }) => id === userId));
    if (!own && !clubmate)
      throw refusal(t('This player is neither on the roster nor a validated player of the club.'));

    const { fullName } = own ?? clubmate;
    const standIn = !roster.some(player => player.userId === userId);
    if (opposing.some(other => other.userId === userId && (standIn || !other.standIn)))
      throw refusal(t("{{fullName}} is in the other side's lineup.", { fullName }));
    if (!own && rivalIds.includes(userId))
      throw refusal(t("{{fullName}} is on the other side's roster.", { fullName }));
    return { ...entry, standIn: Number(standIn) };
  });
}
