import { announceRefunds, refundSeasonsPaidTwice } from './refunds.js';

export default {
  memberValidated: announceRefunds,
  mergingLicense: ({ db }, { fromId, intoId }) => refundSeasonsPaidTwice(db, intoId, fromId),
  memberMerged: (call, { into }) => announceRefunds(call, into.id),
};
