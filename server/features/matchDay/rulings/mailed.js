// When this folder's notices are still true: see overviews/noticeMail/stillTrue.js.
const stands = ({ call, subject }) =>
  call.db
    .selectFrom('rulings')
    .select('id')
    .where('id', '=', subject.rulingId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();

export default {
  'ruling.made': { holds: stands },
  'ruling.revoked': { holds: () => true, undoes: ['ruling.made'] },
};
