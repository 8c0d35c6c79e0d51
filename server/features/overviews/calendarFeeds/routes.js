import { LANGUAGES, t } from '@pelota/rules/language';
import { ANYONE, MEMBERS } from '../../../http/access.js';
import { found } from '../../../http/errors.js';
import * as s from '../../../http/schema.js';
import { transact } from '../../../transact.js';
import { byOwnerOf } from '../../competitions/facts/scopes.js';
import { writeFeed } from './feed.js';
import { matchesOfMember, matchesOfTeam } from './feedMatches.js';
import { findSecret, holderOf, makeSecret } from './secrets.js';

/** Google and Microsoft fetch everyone's feeds from a few addresses. */
const SUBSCRIBING = { name: 'subscribing', forAddress: 5 };

const FEED = {
  access: ANYONE,
  query: s.object({}, { language: s.choice(Object.keys(LANGUAGES)) }),
  // not-a-message
  produces: 'text/calendar; charset=utf-8',
};

const findTeam = (db, id) =>
  db
    .selectFrom('teams')
    .innerJoin('competitions', 'competitions.id', 'teams.competitionId')
    .select(['teams.id', 'teams.name', 'competitions.name as competitionName'])
    .where('teams.id', '=', id)
    .executeTakeFirst();

export default [
  {
    route: 'GET /teams/:id/calendar.ics',
    summary: "A team's matches, for a calendar to subscribe to",
    ...FEED,
    cached: byOwnerOf('teams'),
    async handler(call) {
      const team = found(await findTeam(call.db, call.params.id), 'team');
      const name = () => `${team.name} · ${team.competitionName}`;
      return writeFeed(call, name, await matchesOfTeam(call.db, team.id));
    },
  },
  {
    route: 'GET /me/calendar',
    summary: "The secret address of the caller's own calendar",
    access: MEMBERS,
    reply: s.object({ url: s.string }),
    async handler(call) {
      const secret = (await findSecret(call)) ?? (await transact(call, makeSecret));
      return { url: `${call.settings.publicUrl}/calendars/${secret}/matches.ics` };
    },
  },
  {
    route: 'GET /calendars/:secret/matches.ics',
    summary: "A member's matches and appointments, for a calendar to subscribe to",
    ...FEED,
    allowance: SUBSCRIBING,
    async handler(call) {
      const member = await holderOf(call.db, call.params.secret);
      const name = () => `${t('My Matches')} · ${call.settings.federationName}`;
      return writeFeed(call, name, await matchesOfMember(call, member));
    },
  },
];
