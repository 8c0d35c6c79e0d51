// Which of a competition's stages are for the title. The others are play-outs, consolations and
// brackets for lower places.
import { entrantLists } from './stages.js';

const entrantsOf = stage =>
  entrantLists(stage, [{ id: 'any' }])
    .flat()
    .filter(Boolean);

/**
 * The ids of those that are. Where staff have not said, a stage is, unless all its entrants are
 * sources and none comes first in a stage that is. One that feeds such a stage always is.
 */
function titleStageIds(stages) {
  const ids = new Set();
  const leads = ({ stageId, place, winnerOf }) =>
    !stageId || (ids.has(stageId) && (place === 1 || Boolean(winnerOf)));
  for (let known = -1; known < ids.size;) {
    known = ids.size;
    for (const stage of stages) {
      const entrants = entrantsOf(stage);
      if (stage.forTitle ?? entrants.some(leads)) ids.add(stage.id);
      if (ids.has(stage.id)) for (const { stageId } of entrants) if (stageId) ids.add(stageId);
    }
  }
  return ids;
}

/** The stages, each saying whether it is `forTitle`. */
export function withTitles(stages) {
  const ids = titleStageIds(stages);
  return stages.map(stage => ({ ...stage, forTitle: ids.has(stage.id) }));
}
