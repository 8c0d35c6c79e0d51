import { t } from '@pelota/rules/language';
import { isStaff } from '@pelota/rules/people/accounts';
import { lastDayDue, licenseSeason, licenseStatus } from '@pelota/rules/people/licenses';
import { ROLE_TITLES } from '@pelota/rules/text/terms';
import { PAGE_SIZE, containsWords, holdRow, newId, pageOf } from '../../../db/rows.js';
import { conflict, found, invalid, noAccess } from '../../../http/errors.js';
import { categoriesByKey, labelKey, listLabels } from '../../base/labels/labels.js';

const selectLicenses = db =>
  db
    .selectFrom('licenses')
    .innerJoin('users', 'users.id', 'licenses.userId')
    .leftJoin('clubs', 'clubs.id', 'users.clubId')
    .selectAll('licenses')
    .select(['fullName', 'validationStatus', 'clubs.name as clubName']);

const licenseReader =
  ({ today, settings }) =>
  row => {
    const status = licenseStatus(row, today);
    return {
      ...row,
      status,
      certificateUrl:
        status === 'active' ? `${settings.publicUrl}/licenses/${row.id}/certificate` : null,
    };
  };

/** A license, for its holder and for staff. */
export async function getLicense(call, id) {
  const row = found(
    await selectLicenses(call.db).where('licenses.id', '=', id).executeTakeFirst(),
    'license',
  );
  if (row.userId !== call.user.id && !isStaff(call.user))
    throw noAccess(t('You have no access to this license.'));
  return licenseReader(call)(row);
}

export async function lockLicense(call, id) {
  await holdRow(call.db, 'licenses', id);
  return getLicense(call, id);
}

export const licensesOf = async (call, userId) =>
  (
    await selectLicenses(call.db)
      .where('userId', '=', userId)
      .orderBy('requestedAt')
      .orderBy('type')
      .execute()
  ).map(licenseReader(call));

/** The condition that picks what `licenseStatus` would call `status`. */
const hasStatus = (status, today) => eb => {
  const expiry = {
    active: eb('expiresAt', '>', lastDayDue(today)),
    pending_renewal: eb.between('expiresAt', today, lastDayDue(today)),
    expired: eb('expiresAt', '<', today),
  }[status];
  return expiry ? expiry.and('decision', '=', 'approved') : eb('decision', '=', status);
};

/** The first so many people who have a license, which spares sorting all the licenses for one page. */
const firstHolders = (db, count) =>
  db
    .selectFrom('users as holders')
    .select('holders.id')
    .where(
      db
        .selectFrom('licenses as held')
        .select(eb => eb.fn.countAll().as('count'))
        .whereRef('held.userId', '=', 'holders.id'),
      '>',
      0,
    )
    .orderBy('holders.sortKey')
    .orderBy('holders.id')
    .limit(count);

export function listLicenses(call, { decision, status, userId, search, cursor }) {
  const query = selectLicenses(call.db)
    .$if(!(decision || status || userId || search), q =>
      q.where('users.id', 'in', firstHolders(call.db, Number(cursor ?? 0) + PAGE_SIZE + 1)),
    )
    .$if(Boolean(decision), q => q.where('decision', '=', decision))
    .$if(Boolean(status), q => q.where(hasStatus(status, call.today)))
    .$if(Boolean(userId), q => q.where('userId', '=', userId))
    .$if(Boolean(search), q =>
      q.where(eb => eb.or([containsWords('users.nameKey', search)(eb), eb('number', '=', search)])),
    )
    .orderBy('users.sortKey')
    .orderBy('users.id')
    .orderBy('type');
  return pageOf(query, cursor, licenseReader(call));
}

export async function knownCategory(db, typed) {
  const category = categoriesByKey(await listLabels(db, 'category')).get(labelKey(typed));
  if (!category) throw invalid({ category: t("Choose one of the federation's categories.") });
  return category;
}

export async function applyForLicense(call, user, { type, category }) {
  const { db, now, today } = call;
  if (isStaff(user)) throw noAccess(t('You have no access to licenses.'));
  const request = {
    category: await knownCategory(db, category),
    season: licenseSeason(today),
    decision: 'requested',
    requestedAt: now,
    revokedAt: null,
  };
  const stored = await db
    .insertInto('licenses')
    .values({ id: newId(), userId: user.id, type, ...request })
    .onConflict(on =>
      on
        .columns(['userId', 'type'])
        .doUpdateSet(request)
        .where('licenses.decision', '=', 'rejected'),
    )
    .returning('id')
    .executeTakeFirst();
  if (!stored)
    throw conflict(
      'license_exists',
      t('There is already a license, or a request for one, of this type: {{type}}.', {
        type: ROLE_TITLES[type],
      }),
    );
  return getLicense(call, stored.id);
}
