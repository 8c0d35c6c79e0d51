// Tells the teams and the officials of the matches that one change has touched.
import { isNeedless } from '@pelota/rules/competition/ties';
import { compareText } from '@pelota/rules/text/names';
import { inBatches } from '../../../db/rows.js';
import { nameOfTeam } from '../../base/names/names.js';
import { notifyEach } from '../../base/notifications/notify.js';
import { holdersOf } from '../../competitions/facts/heldSides.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { matchNews, wentOff } from './news.js';
import { routeFor, valuesOf } from './wording.js';

const OFFICIALS = null;
const POSTPONED = 'match.postponed';
const AT_MATCHES = { officials: 'role', lineupEntries: 'teamId', keptEntries: 'teamId' };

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

  const toldOfNew = new Set();
  function keysFor(change, teamId) {
    if (change.before) {
      const keys = matchNews(change, teamId);
      return keys.length && teamId && replaces && made ? [made] : keys;
    }
    if (!teamId || !isFresh(change)) return [];
    if (change.after.inLaterStage && !change.after.groupNumber && !replaces) return ['match.in'];
    if (toldOfNew.has(teamId)) return [];
    toldOfNew.add(teamId);
    return [made];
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
async function audiences(db, news) {
  const lists = new Map();
  const listed = (...ids) => lists.get(ids.join()) ?? lists.set(ids.join(), []).get(ids.join());
  const add = people => people.forEach(each => listed(each.matchId, each.teamId).push(each));
  await inBatches([...new Set(news.map(each => each.teamId))], async teamIds =>
    add(await membersOfTeams(db, teamIds)),
  );
  await inBatches(
    [...new Set(news.flatMap(({ change }) => change.before?.id ?? []))],
    async ids => {
      for (const [table, column] of Object.entries(AT_MATCHES))
        add(
          await db
            .selectFrom(table)
            .select(['matchId', 'userId', column])
            .where('matchId', 'in', ids)
            .execute(),
        );
    },
  );
  return (matchId, teamId) => [...listed(null, teamId), ...listed(matchId, teamId)];
}

/** A match that a team has left is named as that team knew it. */
function asKnown({ before, after }, teamId) {
  const match = teamId && !holdersOf(before).includes(teamId) ? after : before;
  const [homeTeamId, awayTeamId] = holdersOf(match);
  return { ...match, homeTeamId, awayTeamId };
}

function messageOf({ person, first: { change, teamId, key, whole }, subjects }) {
  const more = subjects.size - 1;
  const isOver = !change.after || wentOff(change) || ['match.notYours', 'match.off'].includes(key);
  const match = isOver ? asKnown(change, teamId) : change.after;
  const canOpen = !isOver && !whole && key !== 'match.inDoubt' && !(more && key === POSTPONED);
  const needless = Boolean(change.after) && isNeedless(change.after);
  return {
    userId: person.userId,
    kind: 'date_change',
    key,
    values: { ...valuesOf(match), team: nameOfTeam(teamId), needless, more },
    route: routeFor(person, canOpen && match),
    about: [...subjects.values()],
  };
}

/**
 * Each tie of a knockout has its own notice. The same news of several matches of a group, of a stage
 * that is gone or of a postponed day reaches a person once: as the first of them, and how many `more`.
 */
export async function announceChanges(call, changes) {
  const news = newsOf(changes);
  if (!news.length) return;
  const peopleOf = await audiences(call.db, news);

  const told = new Map();
  for (const each of news) {
    const { before, after } = each.change;
    const matchId = (after ?? before).id;
    const isTie = !each.whole && each.key !== POSTPONED && after?.stageId && !after.groupNumber;
    for (const person of peopleOf(matchId, each.teamId)) {
      const id = [person.userId, each.key, isTie && [after.stageId, after.bracketSlot]].join();
      if (!told.has(id)) told.set(id, { person, first: each, subjects: new Map() });
      told.get(id).subjects.set(matchId, {
        matchId,
        teamId: each.teamId,
        wasAt: before?.scheduledAt,
        wasVenue: before?.venue,
        wasPostponed: before?.postponed,
      });
    }
  }
  await notifyEach(call, [...told.values()].map(messageOf));
}
