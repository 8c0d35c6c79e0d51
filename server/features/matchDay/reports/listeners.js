import { teamIdsOf, teamsChanged } from '@pelota/rules/matches';
import { bringDraftBack, setDraftAside } from './archive.js';

const hasBothTeams = match => Boolean(match) && teamIdsOf(match).every(Boolean);

export default {
  async matchesChanged(call, changes) {
    for (const { before, after } of changes)
      if (after && hasBothTeams(before) && teamsChanged(before, after))
        await setDraftAside(call, before);
  },

  async competitionChanged(call, changes) {
    for (const { before, after } of changes)
      if (before && hasBothTeams(after) && teamsChanged(after, before))
        await bringDraftBack(call, after);
  },
};
