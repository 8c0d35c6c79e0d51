import { teamIdsOf, teamsChanged } from '@pelota/rules/matches';
import { startAfresh } from './archive.js';

export default {
  async matchesChanged(call, changes) {
    for (const { before, after } of changes)
      if (before && after && teamIdsOf(before).every(Boolean) && teamsChanged(before, after))
        await startAfresh(call, before);
  },
};
