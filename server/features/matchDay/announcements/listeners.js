// The one place that decides who is told of a change to a match, its lineups or its officials.
import { teamIdsOf } from '@pelota/rules/match/matches';
import { compareText } from '@pelota/rules/text/names';
import { notify } from '../../base/notifications/notify.js';
import { noticeNamesOf } from '../../competitions/facts/match.js';
import { delegateIdsOf, membersOfTeams } from '../../competitions/teams/rosters.js';
import { answerNews, lineupNews } from './lineupNews.js';
import { matchNews, officialNews, wentOff } from './news.js';

const valuesOf = match => ({
  match: noticeNamesOf(match),
  at: match.scheduledAt,
  venue: match.venue,
});

/** The screen where a team's member or an official finds a match, or with none their list. */
function routeFor({ teamId, role }, match) {
  if (match) return `/${teamId ? 'my-matches' : 'reports'}/${match.id}`;
  return teamId || role === 'delegate' ? '/my-matches' : '/referee';
}

/** Each person in either list, as `[userId, entry before, entry after]`. */
function compared(...lists) {
  const [was, is] = lists.map(list => new Map(list.map(entry => [entry.userId, entry])));
  return [...new Set([...was.keys(), ...is.keys()])].map(id => [id, was.get(id), is.get(id)]);
}

/** Gives `peopleAt(match)`: its officials and both teams' members. */
async function audiences(db, matches) {
  const officials = await db
    .selectFrom('matches')
    .innerJoin('officials', 'officials.matchId', 'matches.id')
    .selectAll('officials')
    .where('competitionId', '=', matches[0].competitionId)
    .execute();
  const members = await membersOfTeams(db, [...new Set(matches.flatMap(teamIdsOf))]);
  const lists = new Map();
  for (const person of [...officials, ...members]) {
    const id = person.teamId ?? person.matchId;
    lists.set(id, [...(lists.get(id) ?? []), person]);
  }
  return match => (match ? [match.id, ...teamIdsOf(match)].flatMap(id => lists.get(id) ?? []) : []);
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
          values: valuesOf(match),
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

  /** The same news of several matches reaches a person once: as the first of them, and how many `more`. */
  async matchesChanged(call, changes) {
    const timeOf = ({ before, after }) => (after ?? before).scheduledAt;
    const told = changes
      .filter(change => matchNews(change, { was: true, is: true }).length)
      .sort((a, b) => compareText(timeOf(a), timeOf(b)));

    // The teams hear of a draw or of fixtures as a whole, and not of each match. Only those have `turns`.
    const replaces = changes.some(wentOff);
    const fresh = changes.filter(({ before, after }) => !before && (replaces || after.turns));
    const all = [...told, ...fresh];
    if (!all.length) return;
    const peopleAt = await audiences(
      call.db,
      all.flatMap(({ before, after }) => [before, after]).filter(Boolean),
    );
    const made =
      fresh.length > 0 &&
      `${fresh[0].after.groupNumber ? 'fixtures' : 'draw'}.${replaces ? 'remade' : 'made'}`;

    const messages = new Map();
    for (const change of all) {
      for (const [userId, was, is] of compared(peopleAt(change.before), peopleAt(change.after))) {
        const person = is ?? was;
        const whole = person.teamId && (replaces || !change.before) && made;
        const coming = is && !wentOff(change) ? change.after : null;
        for (const key of whole ? [made] : matchNews(change, { was, is })) {
          const earlier = messages.get(userId + key);
          if (earlier) earlier.values.more++;
          else
            messages.set(userId + key, {
              userId,
              kind: 'date_change',
              key,
              values: { ...valuesOf(coming ?? change.before), more: 0 },
              route: routeFor(person, !whole && coming),
            });
        }
      }
    }
    for (const message of messages.values()) await notify(call, [message.userId], message);
  },
};
