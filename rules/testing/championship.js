import { deriveCompetition } from '../competition/derive/competition.js';
import { completeStage, plannedRounds } from '../competition/stages.js';
import { DEFAULT_TABLE } from '../competition/tableRules.js';

const ONE_SET = { setsToWin: 1, pointsPerSet: 22, decidingSetPoints: 22, winBy: 1, step: 1 };

/** A competition's facts, to play through with no server. A team's id is its name, and an entrant may be just that. */
export class Championship {
  format = ONE_SET;
  table = DEFAULT_TABLE;
  stages = [];
  matches = [];
  signedResults = [];
  rulings = [];

  constructor(names) {
    this.teams = [...names].map(name => ({ id: name, name }));
  }

  add(id, { groups, entrants, ...fields }) {
    const seated = list =>
      [...list].map(each => (typeof each === 'string' ? { teamId: each } : each));
    const stage = completeStage({
      ...fields,
      id,
      name: id,
      kind: groups ? 'groups' : 'knockout',
      groups: groups?.map(seated),
      entrants: entrants && seated(entrants),
    });
    this.stages.push(stage);
    for (const match of plannedRounds(stage).flat()) {
      const number = String(this.matches.length).padStart(4, '0');
      this.matches.push({ ...match, id: `match ${number}`, stageId: id, scheduledAt: number });
    }
    return this;
  }

  get derived() {
    return deriveCompetition(this);
  }

  /** A stage's matches, each with its derived sides and any `result`. */
  matchesOf(stageId) {
    const { sides, results } = this.derived;
    return this.matches
      .filter(match => match.stageId === stageId)
      .map(match => ({ ...match, ...sides.get(match.id), result: results.get(match.id) }));
  }

  /** The first of them that can be played, between these `teams` if any are given. */
  next(stageId, ...teams) {
    return this.matchesOf(stageId).find(
      ({ homeTeamId, awayTeamId, calledOff, result }) =>
        homeTeamId &&
        awayTeamId &&
        !calledOff &&
        !result &&
        teams.every(id => [homeTeamId, awayTeamId].includes(id)),
    );
  }

  /** `sets` are `[home, away]`. Each side has one player, named as it is. */
  sign({ id: matchId, homeTeamId, awayTeamId }, sets) {
    this.signedResults.push({
      ...{ matchId, homeTeamId, awayTeamId, ending: 'played', winner: null },
      sets: sets.map(([home, away]) => ({ home, away })),
      players: [homeTeamId, awayTeamId].map(teamId => ({ teamId, userId: teamId })),
    });
  }

  /** The next match of two teams ends 22 to `points`. */
  beat(stageId, winner, loser, points = 10) {
    const match = this.next(stageId, winner, loser);
    this.sign(match, [match.homeTeamId === winner ? [22, points] : [points, 22]]);
    return this;
  }

  /** Plays all that is left of a stage, and the team that comes first in the alphabet always wins. */
  playOut(stageId) {
    for (let match; (match = this.next(stageId));)
      this.beat(stageId, ...[match.homeTeamId, match.awayTeamId].sort());
    return this;
  }

  rule(stageId, kind, terms) {
    this.rulings.push({ id: `ruling ${this.rulings.length}`, stageId, kind, ...terms });
    return this;
  }

  award({ id: matchId, stageId, homeTeamId, awayTeamId }, winner) {
    return this.rule(stageId, 'award', { matchId, homeTeamId, awayTeamId, winner });
  }

  get finishes() {
    return Object.fromEntries(this.derived.finishes);
  }
}

/** Sources in a stage of groups: a place in the only one, or `[group, place]`. */
export const placesIn = (stageId, ...places) =>
  places.map(each =>
    Array.isArray(each)
      ? { stageId, group: each[0], place: each[1] }
      : { stageId, group: 1, place: each },
  );
