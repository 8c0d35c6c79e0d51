import { teamIdsOf } from '@pelota/rules/match/matches';
import { contentOf } from '@pelota/rules/report/content';
import { namesOfSides } from '../../base/names/names.js';
import { changeCompetition } from '../../competitions/facts/change.js';
import { getFormat } from '../../competitions/matches/matches.js';
import { writeDraft } from './drafts.js';
import { storedReport } from './reports.js';

/**
 * Leaves a match with an empty draft at a higher revision. A draft that had content is archived:
 * for good, or else `setAsideFor` the time when the same teams are back.
 */
export async function startAfresh(call, match, setAsideFor = null) {
  const { db, now } = call;
  const matchId = match.id;
  const { revision, status, content } = await storedReport(db, matchId);
  if (status === 'draft' && content) {
    await db
      .insertInto('archivedDrafts')
      .values({
        matchId,
        revision,
        sides: JSON.stringify(namesOfSides(match)),
        content,
        setAsideFor,
        archivedAt: now,
      })
      .execute();
  }
  await writeDraft(call, match, { content: null, revision: revision + 1, authorId: null });
}

const pairingOf = match => teamIdsOf(match).join(' ');

export const setDraftAside = (call, match) => startAfresh(call, match, pairingOf(match));

/** Puts back the draft that was set aside when the match last lost these teams, if there is one. */
export async function bringDraftBack(call, match) {
  const { db } = call;
  const archived = await db
    .updateTable('archivedDrafts')
    .set({ setAsideFor: null })
    .where('matchId', '=', match.id)
    .where('setAsideFor', '=', pairingOf(match))
    .returning('content')
    .executeTakeFirst();
  if (!archived) return;
  await writeDraft(call, match, {
    content: contentOf(JSON.parse(archived.content)),
    format: await getFormat(db, match),
    revision: (await storedReport(db, match.id)).revision + 1,
    authorId: null,
  });
  await changeCompetition(call, match.competitionId);
}
