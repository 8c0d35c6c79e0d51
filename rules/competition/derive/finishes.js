// How far each team went in a whole competition, from its derived stages.
import { LIMITS } from '../../limits.js';
import { runsBy } from '../tiebreaks.js';

/** More than the levels of one stage can differ by. */
const STAGE_SPAN = 4 * LIMITS.teamsPerCompetition;

const highestFirst = levels => runsBy([...levels], (a, b) => b[1] - a[1]);

/** Maps each team to a number that is higher the further it went towards the title. */
export function progressOf(stages, levelIn) {
  const progress = new Map();
  stages.forEach((stage, index) => {
    for (const [teamId, level] of stage.levels)
      if (stage.forTitle)
        progress.set(teamId, (index + 1) * STAGE_SPAN + levelIn(stage, level, teamId));
      else if (!progress.has(teamId)) progress.set(teamId, 0);
  });
  return progress;
}

/** The teams of a finished stage that is not for the title share out the positions that they held. */
function shareOut(finishes, levels) {
  const held = levels.map(([teamId]) => finishes.get(teamId)).sort((a, b) => a - b);
  // Those who shared a finish held that position and the next ones.
  const positions = held
    .map((finish, index) => finish + index - held.indexOf(finish))
    .sort((a, b) => a - b);
  for (const run of highestFirst(levels)) {
    const [finish] = positions.splice(0, run.length);
    for (const [teamId] of run) finishes.set(teamId, finish);
  }
}

/** Maps each team in a stage to its finish: 1 plus the number that went further. */
export function finishesOf(stages, levelIn = (_, level) => level) {
  const finishes = new Map();
  for (const run of highestFirst(progressOf(stages, levelIn))) {
    const finish = finishes.size + 1;
    for (const [teamId] of run) finishes.set(teamId, finish);
  }
  // A final that nobody came to has two runners-up.
  const last = stages.findLast(stage => stage.forTitle);
  for (const teamId of last?.absent ?? [])
    if (finishes.get(teamId) === 1 && teamId !== last.champion) finishes.set(teamId, 2);

  for (const stage of stages.filter(({ forTitle, finished }) => !forTitle && finished))
    shareOut(
      finishes,
      [...stage.levels].map(([teamId, level]) => [teamId, levelIn(stage, level, teamId)]),
    );
  return finishes;
}
