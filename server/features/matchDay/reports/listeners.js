import { teamIdsOf, teamsChanged } from '@pelota/rules/match/matches';
import { moveInJson, moveOwn } from '../../../db/references.js';
import { bringDraftBack, setDraftAside } from './archive.js';

const hasBothTeams = match => Boolean(match) && teamIdsOf(match).every(Boolean);

export default {
  /** What was signed is never rewritten: see accounts/survivors.js. */
  async mergingMember({ db }, merge) {
    for (const column of ['authorId', 'scorerId']) await moveOwn(db, 'reports', column, merge);
    await moveInJson(db, 'reports', ['content', 'prefill', 'lastSaves', 'incidentAuthors'], merge);
    await moveInJson(db, 'archivedDrafts', ['content'], merge);
  },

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
