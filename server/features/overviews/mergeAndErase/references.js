import { eraseComments } from './comments.js';
import { eraseLicenses, mergeLicenses } from './licenses.js';
import {
  blankInJson,
  blankInText,
  followAddress,
  keep,
  move,
  moveInJson,
  moveOnePer,
  remove,
  removeMentions,
  removeWhere,
} from './steps.js';

// not-a-message
const unplayed = eb => eb('matchId', 'not in', eb.selectFrom('results').select('results.matchId'));
const unsigned = eb => eb('status', '=', 'issued');
// not-a-message
const notOwnEntry = (eb, { person }) =>
  eb('teamId', 'not in', eb.selectFrom('teams').select('id').where('playerId', '=', person.id));

/** Never rewritten. A merged id in it is read as its survivor's: see accounts/survivors.js. */
const SIGNED = { merge: keep, erase: keep };
/** Follows when the person's competitions are derived again: see competitions.js. */
const DERIVED = { merge: keep, erase: keep };

/** Each column that holds a person's id or name, with its steps (see steps.js). A test fails for one left out. */
export const REFERENCES = {
  'users.mergedIntoId': { merge: move, erase: keep },
  'signIns.userId': { merge: followAddress, erase: remove },
  'staffLog.userId': { merge: keep, erase: keep },
  'staffLog.subjectId': { merge: keep, erase: keep },
  'staffLog.action': { merge: keep, erase: keep },
  'staffLog.memberId': { merge: move, erase: keep },
  'staffLog.subject': { merge: keep, erase: blankInJson },
  'idempotencyKeys.answer': { merge: keep, erase: removeMentions },
  'notifications.userId': { merge: move, erase: remove },
  'notifications.values': { merge: keep, erase: blankInJson },
  'notifications.body': { merge: keep, erase: blankInText },
  'favorites.userId': { merge: moveOnePer('teamId'), erase: remove },

  'licenses.userId': { merge: mergeLicenses, erase: eraseLicenses },
  'invoices.userId': { merge: move, erase: keep },
  'receipts.refereeId': { merge: move, erase: removeWhere(unsigned) },
  'receipts.asSigned': SIGNED,

  'teamMembers.userId': { merge: moveOnePer('teamId', 'role'), erase: removeWhere(notOwnEntry) },
  'teams.playerId': DERIVED,
  'appearances.userId': DERIVED,
  'rankings.userId': DERIVED,
  'officials.userId': { merge: moveOnePer('matchId'), erase: removeWhere(unplayed) },
  'refereeAvailability.refereeId': { merge: moveOnePer('date'), erase: remove },
  'surveyAnswers.userId': { merge: moveOnePer('matchId'), erase: remove },
  'lineupEntries.userId': { merge: moveOnePer('matchId'), erase: remove },
  'dateChanges.requesterId': { merge: move, erase: keep },
  'dateChanges.comments': { merge: moveInJson, erase: eraseComments },

  'reports.authorId': { merge: move, erase: keep },
  'reports.content': { merge: moveInJson, erase: keep },
  'reports.prefill': { merge: moveInJson, erase: keep },
  'reports.ledger': { merge: moveInJson, erase: keep },
  'archivedDrafts.content': { merge: moveInJson, erase: keep },
  'archivedDrafts.title': { merge: keep, erase: blankInText },
  'archivedDrafts.homeName': { merge: keep, erase: blankInText },
  'archivedDrafts.awayName': { merge: keep, erase: blankInText },
  'rulings.authorId': { merge: keep, erase: keep },
  'rulings.revokerId': { merge: keep, erase: keep },
  'rulings.terms': { merge: moveInJson, erase: keep },
  'rulings.reason': { merge: keep, erase: blankInText },
  'rulings.revokeReason': { merge: keep, erase: blankInText },
  'signedReports.signerId': SIGNED,
  'signedReports.content': SIGNED,
  'signedReports.marks': SIGNED,
  'signedReports.asSigned': SIGNED,
};

/** Takes each column's step for `action`, 'merge' or 'erase'. */
export async function applyToReferences(action, job) {
  for (const [place, steps] of Object.entries(REFERENCES))
    await steps[action](job, ...place.split('.'));
}
