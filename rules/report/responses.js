// What a side may say of a signed report: it has signed it, confirms it, or disputes it.
import { messages, t } from '../language.js';
import { teamName } from '../match/matches.js';

export const DISPUTE_HOURS = 72;

const hoursAfter = (instant, hours) =>
  new Date(Date.parse(instant) + hours * 3600000).toISOString();

export const disputeDeadline = signedAt => hoursAfter(signedAt, DISPUTE_HOURS);

/** A report that was signed after this can still be disputed `now`. */
export const disputableSince = now => hoursAfter(now, -DISPUTE_HOURS);

/** Whether a ruling has taken the place of whatever report a match has. */
export const isSetAside = ({ annulled, ruling }) =>
  Boolean(annulled) || ['award', 'result'].includes(ruling?.kind);

export const isOpenDispute = ({ response, outcome }) => response === 'disputed' && !outcome;

const RESPONSE_LINES = {
  signed: values => t('Signed for {{team}} by {{fullName}} ({{time}}).', values),
  confirmed: values => t('Confirmed for {{team}} by {{fullName}} ({{time}}).', values),
  disputed: values => t('Disputed for {{team}} by {{fullName}} ({{time}}).', values),
};

export const responseLine = ({ response, teamId, fullName, respondedAt }, match, showTime) =>
  RESPONSE_LINES[response]({
    team: teamName(match, teamId),
    fullName,
    time: showTime(respondedAt),
  });

/** The ways in which staff end a dispute. */
export const OUTCOME_LINES = messages({
  dismissed: 'The federation dismissed the dispute, and the result stands.',
  reopened: 'The federation reopened the report for correction.',
  withdrawn: 'The federation withdrew the result.',
  awarded: 'The federation awarded the match.',
});
