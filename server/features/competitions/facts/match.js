import { matchStatus } from '@pelota/rules/matches';
import { roundName, stageTitle } from '@pelota/rules/stageText';
import { newId } from '../../../db/rows.js';

/** A match among a competition's facts, with nothing yet derived for it. */
export const newMatch = fields => ({
  id: newId(),
  venue: '',
  postponed: 0,
  underway: 0,
  adjourned: 0,
  ...fields,
});

/** A match's row, with any names and result joined to it, as the API gives it. */
export function toMatch(row) {
  const roundKey = row.bracketSlot === null ? null : row.round;
  return {
    ...row,
    roundKey,
    storedStageName: row.stageName,
    stageName: stageTitle({ name: row.stageName }),
    round: roundKey ? roundName(roundKey, row.stageName) : row.round,
    group: row.groupCount > 1 ? row.groupNumber : null,
    homeSource: JSON.parse(row.homeSource),
    awaySource: JSON.parse(row.awaySource),
    status: matchStatus(row),
    adjourned: Boolean(row.adjourned),
    sets: JSON.parse(row.sets ?? '[]'),
  };
}

const NAMING = ['competitionName', 'group', 'homeName', 'awayName', 'homeSource', 'awaySource'];

/** What it takes to name a match later, for storing with a message or a signed document. */
export const namesOf = match => ({
  ...Object.fromEntries(
    [...NAMING, match.roundKey ? 'roundKey' : 'round'].map(field => [field, match[field]]),
  ),
  stageName: match.storedStageName,
});
