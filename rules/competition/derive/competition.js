// All that follows from a competition's facts, as one pure function of them. The facts are:
//
// - `format` and `table`: see formats.js and tableRules.js
// - `teams`: `{id, name}`
// - `stages`, in order: see stages.js
// - `matches`: `{id, stageId, round, scheduledAt}`. One of a knockout has a `bracketSlot`, and its
//   place in its tie (see ties.js). One of a group has its `groupNumber`, and a `homeSeat` and an `awaySeat` that count its entrants from 0
//   or, in a league of all the teams, a `homeTeamId` and an `awayTeamId`.
// - `signedResults`: `{matchId, homeTeamId, awayTeamId, ending, winner, sets, players}`
// - `draftSides`: `{matchId, homeTeamId, awayTeamId}` for each unsigned report
// - `rulings` that stand, oldest first: `{id, kind, stageId}` and the fields of their kind
//
// A derived stage has:
//
// - `seats`: for each group, or for the knockout, a list of `{entrant, teamId, source, heldUp}`.
//   `teamId` is as a side of a tie in bracket.js, and `heldUp` is null or `{why, teamIds}`: teams
//   are 'level', one would be in the stage 'twice', a group entered by hand is still 'open', or
//   a group's teams are 'unmatched': they have no matches.
//   Level teams come with all that are `levelOnPoints` with them, which an order must name.
// - `groups`, each `{rows, finished, heldUp, withoutMatches}`; or `rounds` and a `thirdPlace` tie
// - `forTitle`, `finished`, any `champion`, the teams still `playing`, and `levels`: how far each team went in it
// - in a knockout, the teams `qualified` from one that stops early, those `absent` from a tie that
//   nobody came to, the pairs of `levelTies`, and `tableLevel(teamId)`, by which tables list them
// - in groups, `rankedIn(place)`: the teams that now hold it, as a later stage would rank them
// - `fill(source)`, which finds the team for a later stage's seat, and `describe(source)`
import { compareText } from '../../text/names.js';
import { BYE, UNDECIDED } from '../bracket.js';
import { entrantLists, stageFormat } from '../stages.js';
import { withTitles } from '../title.js';
import { finishesOf } from './finishes.js';
import { deriveGroups } from './groups.js';
import { deriveKnockout } from './knockout.js';
import { matchSettler } from './results.js';
import { sanctionsOf } from './sanctions.js';

const DERIVE = { groups: deriveGroups, knockout: deriveKnockout };

const inPlayingOrder = (a, b) =>
  compareText(a.scheduledAt, b.scheduledAt) ||
  (b.bracketSlot ?? 0) - (a.bracketSlot ?? 0) ||
  compareText(a.id, b.id);

function seatsOf(stage, teams, earlier) {
  const indexOf = ({ stageId }) => earlier.findIndex(each => each.id === stageId);
  function seatOf(entrant) {
    if (!entrant?.stageId)
      return {
        entrant,
        teamId: entrant?.teamId ?? BYE,
        source: null,
        heldUp: null,
        contenders: [],
      };
    const from = earlier[indexOf(entrant)];
    const { teamId, heldUp = null, contenders = [] } = from.fill(entrant);
    return {
      entrant,
      teamId,
      heldUp,
      contenders,
      source: from.describe(entrant, from === earlier[earlier.length - 1]),
    };
  }
  const seats = entrantLists(stage, teams).map(entrants => entrants.map(seatOf));

  if (!earlier.length) return seats;

  // Of two seats with one team, the one that is known sooner keeps it.
  const lateness = ({ entrant }) => 2 * indexOf(entrant) + Number(Boolean(entrant.rank));

  const seated = new Set();
  for (const seat of seats
    .flat()
    .filter(each => each.teamId)
    .sort((a, b) => lateness(a) - lateness(b))) {
    if (seated.has(seat.teamId))
      Object.assign(seat, { heldUp: { why: 'twice', teamIds: [seat.teamId] }, teamId: UNDECIDED });
    else seated.add(seat.teamId);
  }
  return seats;
}

/**
 * Gives:
 *
 * - `sides` and `results`, by match: see results.js. `counted` has the results that count, oldest first.
 * - `stages`, whether the competition is `finished`, and its `champion`
 * - `finishes`, by team. The published tables are made from all this in tables.js.
 * - what must be refused: the matches whose result is `contradicted` by the sides that they would
 *   have, and the replacements that have `doubled` a team
 */
export function deriveCompetition({
  format,
  table,
  teams,
  stages: planned,
  matches,
  signedResults,
  draftSides = [],
  rulings = [],
}) {
  const names = new Map(teams.map(team => [team.id, team.name]));
  const ordered = [...matches].sort(inPlayingOrder);
  const formats = new Map(planned.map(stage => [stage.id, stageFormat(format, stage)]));
  const settler = matchSettler({
    formatOf: ({ stageId }) => formats.get(stageId),
    signedResults,
    draftSides,
    rulings,
  });
  const stages = [];
  const context = {
    table,
    settler,
    entrantOf: (id, own) => ({ id, name: names.get(id), ...sanctionsOf(id, own) }),
    groupOf: seat =>
      stages
        .find(({ id }) => id === seat.entrant.stageId)
        ?.groups?.find(({ rows }) => rows.some(row => row.id === seat.teamId)) ?? seat,
  };

  for (const stage of withTitles(planned)) {
    const [own, ownMatches] = [rulings, ordered].map(all =>
      all.filter(each => each.stageId === stage.id),
    );
    const withdrawals = new Map(
      own.filter(({ kind }) => kind === 'withdrawal').map(ruling => [ruling.teamId, ruling]),
    );
    const seats = seatsOf(stage, teams, stages);
    const derived = DERIVE[stage.kind](
      { stage, seats, matches: ownMatches, rulings: own, withdrawals },
      context,
    );
    stages.push({
      ...derived,
      id: stage.id,
      forTitle: stage.forTitle,
      champion: stage.forTitle ? derived.champion : null,
      seats,
      playing: derived.playing.filter(teamId => !withdrawals.has(teamId)),
    });
  }

  const { sides, results, contradicted } = settler;
  return {
    sides,
    results,
    counted: ordered.map(match => results.get(match.id)).filter(result => result?.counts),
    stages,
    finished: stages.length > 0 && stages.every(stage => stage.finished),
    champion: stages.findLast(stage => stage.forTitle)?.champion ?? null,
    finishes: finishesOf(stages),
    contradicted,
    doubled: stages.flatMap(stage => stage.doubled ?? []),
  };
}
