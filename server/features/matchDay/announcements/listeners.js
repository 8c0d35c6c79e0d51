// This folder is the one place that decides who is told of a change to a match, its lineups or its officials.
import { notify, notifyEach } from '../../base/notifications/notify.js';
import { delegateIdsOf } from '../../competitions/teams/rosters.js';
import { announceChanges } from './changedMatches.js';
import { answerNews, lineupNews } from './lineupNews.js';
import { officialNews } from './news.js';
import { routeFor, valuesOf } from './wording.js';

/** Each person in either list, as `[userId, entry before, entry after]`. */
function compared(...lists) {
  const [was, is] = lists.map(list => new Map(list.map(entry => [entry.userId, entry])));
  return [...new Set([...was.keys(), ...is.keys()])].map(id => [id, was.get(id), is.get(id)]);
}

/** For changes, each `{match, before, after}`. The same news of several matches reaches a person once. */
const tellEach = (kind, newsOf) => (call, changes) => {
  const told = new Map();
  for (const { match, before, after } of changes) {
    for (const [userId, was, is] of compared(before, after)) {
      const key = newsOf(was, is);
      const subject = { matchId: match.id, teamId: (is ?? was).teamId, wasAt: match.scheduledAt };
      const first = told.get(`${userId} ${key}`);
      if (first) {
        first.values.more++;
        first.about.push(subject);
        first.route = routeFor(is ?? was);
      } else if (key) {
        const values = { ...valuesOf(match), position: is?.position, more: 0 };
        const route = routeFor(is ?? was, is && match);
        told.set(`${userId} ${key}`, { userId, kind, key, values, route, about: [subject] });
      }
    }
  }
  return notifyEach(call, [...told.values()]);
};

export default {
  lineupChanged: (call, change) => tellEach('call_up', lineupNews)(call, [change]),
  officialsChanged: tellEach('federation', officialNews),

  async callUpAnswered(call, { match, before, after }) {
    const key = answerNews(before, after);
    if (!key) return;
    const delegates = await delegateIdsOf(call.db, [after.teamId]);
    await notify(
      call,
      delegates.filter(id => id !== after.userId),
      {
        kind: 'call_up',
        key,
        values: valuesOf(match),
        route: routeFor(after, match),
        about: [{ matchId: match.id, teamId: after.teamId, playerId: after.userId }],
      },
    );
  },

  matchesChanged: announceChanges,
};
