import { teamIdsOf } from '@pelota/rules/matches';
import { notify } from '../../base/notifications/notify.js';
import { namesOf } from '../../competitions/facts/match.js';
import { officialsOf } from '../../competitions/officials/officials.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';

/** What there is to tell of a change to a match, as the keys of notices.js. */
function newsOf({ before, after }) {
  if (!before || !after || after.ending) return [];
  return [
    after.venue &&
      after.venue !== before.venue &&
      after.homeTeamId === before.homeTeamId &&
      'match.venue',
    after.scheduledAt !== before.scheduledAt && 'match.moved',
    after.postponed && !before.postponed && 'match.postponed',
  ].filter(Boolean);
}

/** Tells both teams and the officials. */
async function announce(call, match, key) {
  const message = {
    kind: 'date_change',
    key,
    values: { match: namesOf(match), at: match.scheduledAt, venue: match.venue },
  };
  const members = (await membersOfTeams(call.db, teamIdsOf(match))).map(member => member.userId);
  const officials = (await officialsOf(call.db, match.id)).map(official => official.userId);
  await notify(call, members, { ...message, route: `/my-matches/${match.id}` });
  await notify(
    call,
    officials.filter(id => !members.includes(id)),
    { ...message, route: `/reports/${match.id}` },
  );
}

export default {
  async matchesChanged(call, changes) {
    for (const change of changes)
      for (const key of newsOf(change)) await announce(call, change.after, key);
  },
};
