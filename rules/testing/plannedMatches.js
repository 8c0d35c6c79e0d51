import { plannedRounds } from '../competition/stages.js';

/** The matches of some stages, as a competition's facts have them, all at one time. */
export const plannedMatches = stages =>
  stages.flatMap(stage =>
    plannedRounds(stage)
      .flat()
      .map((match, index) => ({
        ...match,
        id: `${stage.id} ${index}`,
        stageId: stage.id,
        scheduledAt: '2027-01-01T17:00:00.000Z',
      })),
  );
