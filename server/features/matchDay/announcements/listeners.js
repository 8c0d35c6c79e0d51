import { teamIdsOf } from '@pelota/rules/matches';
import { compareText } from '@pelota/rules/text';
import { notify } from '../../base/notifications/notify.js';
import { namesOf } from '../../competitions/facts/match.js';
import { officialsOf } from '../../competitions/officials/officials.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';

/** What there is to tell of a change to a match, as the keys of notices.js. */
function newsOf({ before, after }) {
  if (!before || !after) return [];
  const isOff = match => match.reportWaived && !match.sets.length;
  if (isOff(after) && !isOff(before) && !before.ending) return ['match.off'];
  if (after.ending || after.calledOff) return [];
  return [
    before.reportWaived && 'match.backOn',
    after.venue &&
      after.venue !== before.venue &&
      after.homeTeamId === before.homeTeamId &&
      'match.venue',
    after.scheduledAt !== before.scheduledAt && 'match.moved',
    after.postponed && !before.postponed && 'match.postponed',
  ].filter(Boolean);
}

/** Maps both teams' members and the officials to the screen where each finds the match. */
async function audienceOf(db, match) {
  const open = (people, path) => people.map(({ userId }) => [userId, `/${path}/${match.id}`]);
  return new Map([
    ...open(await officialsOf(db, match.id), 'reports'),
    ...open(await membersOfTeams(db, teamIdsOf(match)), 'my-matches'),
  ]);
}

export default {
  /** The same news of several matches reaches a person once: as the first of them, and how many `more`. */
  async matchesChanged(call, changes) {
    const messages = new Map();
    const told = changes
      .filter(change => newsOf(change).length)
      .sort((a, b) => compareText(a.after.scheduledAt, b.after.scheduledAt));
    for (const change of told) {
      const match = change.after;
      for (const [userId, route] of await audienceOf(call.db, match)) {
        for (const key of newsOf(change)) {
          const values = {
            match: namesOf(match),
            at: match.scheduledAt,
            venue: match.venue,
            more: 0,
          };
          const earlier = messages.get(userId + key);
          if (earlier) earlier.values.more++;
          else messages.set(userId + key, { userId, kind: 'date_change', key, values, route });
        }
      }
    }
    for (const message of messages.values()) await notify(call, [message.userId], message);
  },
};
