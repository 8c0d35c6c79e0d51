// A stage's matches follow a change of its entrants, and keep their dates and officials where they can.
import {
  entrantKey,
  entrantLists,
  plannedCount,
  plannedRounds,
} from '@pelota/rules/competition/stages';
import { compareText } from '@pelota/rules/text/names';
import { assertNoneInPlay, dropMatches } from '../matches/changes.js';
import { assertRoom, scheduled } from '../matches/scheduling.js';

/** For each seat of a group, its seat afterwards, or undefined. Newcomers take the seats of those who leave. */
function newSeats(before, after) {
  const [oldKeys, keys] = [before, after].map(entrants => entrants.map(entrantKey));
  const newcomers = [...keys.keys()].filter(seat => !oldKeys.includes(keys[seat]));
  return oldKeys.map(key => (keys.includes(key) ? keys.indexOf(key) : newcomers.shift()));
}

/** Gives the matches to drop, and which of the planned ones are `missing`. A group of another size starts afresh. */
function regroup(before, stage, matches) {
  const isRemade = number =>
    stage.legs && before.groups[number - 1]?.length !== stage.groups[number - 1]?.length;
  const moves = before.groups.map((entrants, index) =>
    newSeats(entrants, stage.groups[index] ?? []),
  );
  for (const match of matches)
    for (const seat of ['homeSeat', 'awaySeat'])
      match[seat] = moves[match.groupNumber - 1][match[seat]];
  return {
    dropped: matches.filter(
      match => isRemade(match.groupNumber) || [match.homeSeat, match.awaySeat].includes(undefined),
    ),
    missing: match => isRemade(match.groupNumber),
  };
}

const placeInBracket = ({ bracketSlot, leg, orderInLeg }) => String([bracketSlot, leg, orderInLeg]);

function reslot(_, stage, matches) {
  const [wanted, present] = [plannedRounds(stage).flat(), matches].map(
    all => new Set(all.map(placeInBracket)),
  );
  return {
    dropped: matches.filter(match => !wanted.has(placeInBracket(match))),
    missing: match => !present.has(placeInBracket(match)),
  };
}

export async function reseat(call, facts, before, stage) {
  const own = facts.matches.filter(match => match.stageId === stage.id);
  assertRoom(
    stage.kind === 'groups' ? 'groups' : 'entrants',
    facts.matches.length - own.length + plannedCount(stage),
  );
  const { dropped, missing } = (stage.kind === 'groups' ? regroup : reslot)(before, stage, own);
  assertNoneInPlay(dropped);
  const going = new Set(dropped);
  await dropMatches(call.db, facts, match => going.has(match));

  // A stage from before calendars were kept goes by its first match, a round a week.
  stage.calendar ??= {
    firstAt: own.map(match => match.scheduledAt).sort()[0],
    daysBetweenRounds: 7,
  };
  if (stage.calendar.firstAt)
    facts.matches.push(
      ...scheduled(
        call,
        stage,
        plannedRounds(stage).map(round => round.filter(missing)),
      ),
    );
}

/** Fixes the entrants of a league of all the teams, so that no later entry joins it. */
export function closeEntries({ teams, matches }, stage) {
  stage.groups = entrantLists(
    stage,
    teams.toSorted((a, b) => compareText(a.name, b.name)),
  );
  const seatOf = new Map(stage.groups[0].map(({ teamId }, seat) => [teamId, seat]));
  for (const match of matches.filter(each => each.stageId === stage.id))
    Object.assign(match, {
      homeSeat: seatOf.get(match.homeTeamId),
      awaySeat: seatOf.get(match.awayTeamId),
    });
}
