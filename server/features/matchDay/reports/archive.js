import { writeDraft } from './drafts.js';
import { storedReport } from './reports.js';

/** Leaves a match with an empty draft at a higher revision. A draft that had content is archived. */
export async function startAfresh(call, match) {
  const { db, now } = call;
  const { id: matchId, homeName, awayName } = match;
  const { revision, status, content } = await storedReport(db, matchId);
  if (status === 'draft' && content) {
    await db
      .insertInto('archivedDrafts')
      .values({ matchId, revision, title: '', homeName, awayName, content, archivedAt: now })
      .execute();
  }
  return writeDraft(call, match, { content: null, revision: revision + 1, authorId: null });
}
