import { t } from '@pelota/rules/language';
import { OUTCOME_LINES } from '@pelota/rules/report/responses';
import { showTime } from '../../utils/dates';

export const mayRespond = ({ openTeamIds, pastDeadline }) =>
  openTeamIds.length > 0 && !pastDeadline;

/** Where a result stands between its sides, as the props of a Callout. Null if there is nothing to say. */
export function standingOf(result) {
  const { match, report, responses, disputeUntil, pastDeadline } = result;
  const current = responses.filter(({ revision }) => revision === report?.revision);
  const dispute = (report ? current : responses).filter(each => each.outcome).pop();
  if (match.disputed)
    return {
      tone: 'caution',
      icon: 'scale-balance',
      title: t('Under review'),
      detail: t('The result counts until the federation answers.'),
    };
  if (dispute)
    return {
      tone: 'neutral',
      icon: 'scale-balance',
      title: t('The federation has answered'),
      detail: OUTCOME_LINES[dispute.outcome],
    };
  if (mayRespond(result))
    return {
      icon: 'clipboard-check-outline',
      title: t('Is this result right?'),
      detail: t('You can dispute it until {{time}}.', { time: showTime(disputeUntil) }),
    };
  if (current.length === 2)
    return { tone: 'good', icon: 'handshake', title: t('Both sides agree') };
  if (current.some(({ response }) => response === 'confirmed'))
    return { tone: 'good', icon: 'check', title: t('Confirmed by one side') };
  if (!current.length || pastDeadline || result.reopened) return null;
  return {
    tone: 'neutral',
    icon: 'timer-sand',
    title: t('The other side is asked to confirm'),
    detail: t('It counts already. They can dispute it until {{time}}.', {
      time: showTime(disputeUntil),
    }),
  };
}
