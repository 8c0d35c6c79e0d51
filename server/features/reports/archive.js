import { matchTitle } from '@pelota/rules/matches';
import { getMatch } from '../matches/matches.js';
import { writeDraft } from './drafts.js';

/** Leaves a match with an empty draft at a higher revision. A draft that had content is archived. */
export async function startAfresh(call, { id: matchId }) {
  const { db, now } = call;
  const match = await getMatch(db, matchId);
  const {
    revision = 0,
    status,
    content,
  } = (await db
    .selectFrom('reports')
    .selectAll()
    .where('matchId', '=', matchId)
    .executeTakeFirst()) ?? {};
  if (status === 'draft' && content) {
    await db
      .insertInto('archivedDrafts')
      .values({ matchId, revision, title: matchTitle(match), content, archivedAt: now })
      .execute();
  }
  await writeDraft(call, match, { content: null, revision: revision + 1, authorId: null });
}
