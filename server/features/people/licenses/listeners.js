import { renewed } from '@pelota/rules/people/licenses';
import { holdRow } from '../../../db/rows.js';
import { eraseLicenses, mergeLicenses } from './merging.js';

export default {
  mergingMember: mergeLicenses,
  erasingMember: eraseLicenses,

  async invoicePaid({ db, today }, { licenseId }) {
    if (!licenseId) return;
    const license = await holdRow(db, 'licenses', licenseId);
    await db
      .updateTable('licenses')
      .set(renewed(license, today))
      .where('id', '=', licenseId)
      .execute();
  },
};
