// Tells the teams and the officials of the matches that one change to a competition has touched.
import { isNeedless } from '@pelota/rules/competition/ties';
import { compareText } from '@pelota/rules/text/names';
import { nameOfTeam } from '../../base/names/names.js';
import { notify } from '../../base/notifications/notify.js';
import { holdersOf } from '../../competitions/facts/heldSides.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { matchNews, wentOff } from './news.js';
import { routeFor, valuesOf } from './wording.js';

const OFFICIALS = null;

const teamsOf = ({ before, after }) => [
  ...new Set([before, after].flatMap(match => (match ? holdersOf(match) : [])).filter(Boolean)),
];

/** Each piece of news as `{change, teamId, key}`, soonest match first. */
function newsOf(changes) {
  // The teams hear of a draw or of fixtures as a whole, and not of each match. Only those have `turns`.
  const replaces = changes.some(wentOff);
  const isFresh = ({ before, after }) => !before && (replaces || after.turns);
  const fresh = changes.find(isFresh)?.after;
  const made =
    fresh && `${fresh.groupNumber ? 'fixtures' : 'draw'}.${replaces ? 'remade' : 'made'}`;

  function keysFor(change, teamId) {
    if (change.before) {
      const keys = matchNews(change, teamId);
      return keys.length && teamId && replaces && made ? [made] : keys;
    }
    if (!teamId || !isFresh(change)) return [];
    const hasQualified = change.after.inLaterStage && !change.after.groupNumber && !replaces;
    return [hasQualified ? 'match.in' : made];
  }
  const timeOf = ({ before, after }) => (after ?? before).scheduledAt;
  return changes
    .flatMap(change =>
      [...teamsOf(change), OFFICIALS].flatMap(teamId =>
        keysFor(change, teamId).map(key => ({ change, teamId, key, whole: key === made })),
      ),
    )
    .sort((a, b) => compareText(timeOf(a.change), timeOf(b.change)));
}

/** Gives `peopleOf(matchId, teamId)`: the team's members and whoever else is in its lineup, or the officials. */
async function audiences(db, competitionId, teamIds) {
  const atMatches = (table, ...columns) =>
    db
      .selectFrom('matches')
      .innerJoin(table, `${table}.matchId`, 'matches.id')
      .select(['matchId', 'userId', ...columns])
      .where('competitionId', '=', competitionId)
      .execute();
  const lists = new Map();
  for (const person of [
    ...(await membersOfTeams(db, teamIds)),
    ...(await atMatches('officials', 'role')),
    ...(await atMatches('lineupEntries', 'teamId')),
    ...(await atMatches('keptEntries', 'teamId')),
  ]) {
    const id = [person.matchId, person.teamId].join();
    lists.set(id, [...(lists.get(id) ?? []), person]);
  }
  const listed = (...ids) => lists.get(ids.join()) ?? [];
  return (matchId, teamId) => [...listed(null, teamId), ...listed(matchId, teamId)];
}

/** A match that a team has left is named as that team knew it. */
function asKnown({ before, after }, teamId) {
  const match = teamId && !holdersOf(before).includes(teamId) ? after : before;
  const [homeTeamId, awayTeamId] = holdersOf(match);
  return { ...match, homeTeamId, awayTeamId };
}

function messageOf({ change, teamId, key, whole }, person) {
  const isOver = !change.after || wentOff(change) || ['match.notYours', 'match.off'].includes(key);
  const match = isOver ? asKnown(change, teamId) : change.after;
  const canOpen = !isOver && !whole && key !== 'match.inDoubt';
  const needless = Boolean(change.after) && isNeedless(change.after);
  return {
    kind: 'date_change',
    key,
    values: { ...valuesOf(match), team: nameOfTeam(teamId), needless },
    route: routeFor(person, canOpen && match),
  };
}

/**
 * Each tie of a knockout has its own notice. The same news of several matches of a group, or of a
 * stage that is gone, reaches a person once: as the first of them, and how many `more`.
 */
export async function announceChanges(call, changes) {
  const news = newsOf(changes);
  if (!news.length) return;
  const { competitionId } = changes[0].after ?? changes[0].before;
  const peopleOf = await audiences(call.db, competitionId, [
    ...new Set(news.map(each => each.teamId)),
  ]);

  const told = new Map();
  for (const each of news) {
    const { before, after } = each.change;
    const matchId = (after ?? before).id;
    const isTie = !each.whole && after?.stageId && !after.groupNumber;
    for (const person of peopleOf(matchId, each.teamId)) {
      const id = [person.userId, each.key, isTie && [after.stageId, after.bracketSlot]].join();
      if (!told.has(id)) told.set(id, { person, first: each, matchIds: new Set() });
      told.get(id).matchIds.add(matchId);
    }
  }
  for (const { person, first, matchIds } of told.values()) {
    const message = messageOf(first, person);
    message.values.more = matchIds.size - 1;
    await notify(call, [person.userId], message);
  }
}
