// This folder is the one place that decides who is told of a change to a match, its lineups or its officials.
import { notify } from '../../base/notifications/notify.js';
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

const tellEach =
  (kind, newsOf) =>
  async (call, { match, before, after }) => {
    for (const [userId, was, is] of compared(before, after)) {
      const key = newsOf(was, is);
      if (key)
        await notify(call, [userId], {
          kind,
          key,
          values: { ...valuesOf(match), position: is?.position },
          route: routeFor(is ?? was, is && match),
        });
    }
  };

export default {
  lineupChanged: tellEach('call_up', lineupNews),
  officialsChanged: tellEach('federation', officialNews),

  async callUpAnswered(call, { match, before, after }) {
    const key = answerNews(before, after);
    if (!key) return;
    const delegates = await delegateIdsOf(call.db, [after.teamId]);
    await notify(
      call,
      delegates.filter(id => id !== after.userId),
      { kind: 'call_up', key, values: valuesOf(match), route: routeFor(after, match) },
    );
  },

  matchesChanged: announceChanges,
};
