import { roundName, stageTitle } from '@pelota/rules/competition/stageText';
import { inEnglish } from '@pelota/rules/language';
import { STATES } from '@pelota/rules/match/state';
import { newId } from '../../../db/rows.js';
import { namesOfSides } from '../../base/names/names.js';

/** A match among a competition's facts, with nothing yet derived for it. */
export const newMatch = fields => ({
  id: newId(),
  venue: '',
  postponed: 0,
  leg: 1,
  legs: 1,
  orderInLeg: 0,
  ...fields,
});

/** A match's row, with any names and result joined to it, as the API gives it. */
export function toMatch(row) {
  const roundKey = row.bracketSlot === null ? null : row.round;
  return {
    ...row,
    roundKey,
    stageKey: row.stageName ?? null,
    stageName: inEnglish(() => stageTitle({ name: row.stageName })),
    round: roundKey ? inEnglish(() => roundName(roundKey, row.stageName)) : row.round,
    group: row.groupCount > 1 ? row.groupNumber : null,
    homeSource: JSON.parse(row.homeSource),
    awaySource: JSON.parse(row.awaySource),
    status: STATES[row.state].status,
    disputed: Boolean(row.disputed),
    adjourned: row.state === 'stopped',
    ruling: row.rulingId && {
      id: row.rulingId,
      kind: row.rulingKind,
      reason: row.reasonWithheld ? '' : row.rulingReason,
    },
    sets: JSON.parse(row.sets ?? '[]'),
  };
}

const NAMING = ['competitionName', 'group', 'homeName', 'awayName', 'homeSource', 'awaySource'];
const IN_TIE = ['leg', 'legs', 'nameInTie'];

/** What it takes to name a match later, for storing with a signed document. */
export const namesOf = match => ({
  ...Object.fromEntries(
    [...NAMING, ...(match.roundKey ? ['roundKey', ...IN_TIE] : ['round'])].map(field => [
      field,
      match[field],
    ]),
  ),
  stageName: match.stageKey,
});

/** The same for a notification, which holds the teams' names by reference. */
export const noticeNamesOf = match => ({ ...namesOf(match), ...namesOfSides(match) });

export const byId = rows => new Map(rows.map(row => [row.id, row]));

/** Gives a function that adds to a match's row the names and the state that it has among these rows. */
export function matchDescriber({ competitions: [competition], teams, stages, results }) {
  const [teamOf, stageOf] = [teams, stages].map(byId);
  const resultOf = new Map(results.map(result => [result.matchId, result]));
  return row =>
    row &&
    toMatch({
      ...row,
      ...resultOf.get(row.id),
      competitionName: competition.name,
      stageName: stageOf.get(row.stageId)?.name,
      groupCount: stageOf.get(row.stageId)?.groupCount,
      inLaterStage: stageOf.get(row.stageId)?.position > 0,
      homeName: teamOf.get(row.homeTeamId)?.name,
      awayName: teamOf.get(row.awayTeamId)?.name,
    });
}
