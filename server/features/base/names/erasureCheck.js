// Saving text that an erasure has set aside for rewording publishes it, so its sender must know of that erasure.
import { t } from '@pelota/rules/language';
import { countOf } from '../../../db/rows.js';
import * as s from '../../../http/schema.js';

/** A field of `was`: how many people had been erased when the text was read from the list to reword. */
export const erasuresSeen = { erasures: s.integer };

export const countErasures = db =>
  countOf(
    db.selectFrom('users').where('closedAt', 'is not', null).where('mergedIntoId', 'is', null),
  );

/**
 * A comparison for a route's `staleCheck`. It refuses an edit of `fields` that was begun before an
 * erasure set the text aside, or before someone else reworded it. `isSetAside(record, was)` says whether
 * the text waits to be reworded.
 */
export const erasureOfText =
  (fields, isSetAside) =>
  async (record, { db, body }) => {
    const edited = fields.filter(field => body[field] !== undefined);
    if (!body.was || !edited.length) return null;
    const isSaved = edited.every(field => body[field] === record[field]);
    return {
      field: 'erasures',
      was: body.was.erasures ?? 0,
      is: isSetAside(record, body.was) ? await countErasures(db) : 0,
      wanted: isSaved ? 0 : undefined,
      message: () =>
        isSetAside(record, body.was)
          ? t(
              'Someone has been erased and this text may name them, so nothing was saved. Copy any text that you want to keep, then cancel and reword it under To do.',
            )
          : t('Someone else has reworded this meanwhile, so nothing was saved. Cancel to go on.'),
    };
  };
