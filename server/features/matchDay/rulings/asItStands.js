import { deriveCompetition } from '@pelota/rules/competition/derive/competition';
import { teamsStillIn } from '@pelota/rules/competition/derive/tables';
import { compareText } from '@pelota/rules/text/names';
import { loadSignedResults } from '../../competitions/facts/load.js';

/**
 * What follows from a competition's facts in the middle of a change, when the stored rows may still
 * show a ruling that has left them. It is not guarded: only the whole change has to be possible.
 */
export async function asItStands(db, facts) {
  const { id, format, table } = facts.competition;
  const derived = deriveCompetition({
    ...facts,
    format,
    table,
    teams: facts.teams.toSorted((a, b) => compareText(a.id, b.id)),
    signedResults: await loadSignedResults(db, id),
  });
  return {
    matches: facts.matches
      .filter(match => match.stageId)
      .map(match => ({
        ...match,
        ...derived.sides.get(match.id),
        result: derived.results.get(match.id),
      })),
    stillIn: teamsStillIn(derived),
    derivedOf: stage => derived.stages.find(each => each.id === stage.id),
  };
}
