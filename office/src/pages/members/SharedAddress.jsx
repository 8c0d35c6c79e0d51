import { t } from '@pelota/rules/language';
import { EMAIL_PATTERN } from '@pelota/rules/people/accounts';
import { useWatch } from 'react-hook-form';
import { useMembers } from './useMembers.js';

/** Says who else is at the address in a form. `memberId` is the one who is being edited. */
export function SharedAddress({ memberId }) {
  const email = (useWatch({ name: 'email' }) ?? '').trim().toLowerCase();
  const others = useMembers('search', EMAIL_PATTERN.test(email) && email).filter(
    member => member.email === email && member.id !== memberId,
  );
  return (
    others.length > 0 && (
      <p role="status" className="quiet">
        {t('This address will be shared with {{names}}.', {
          names: others.map(member => member.fullName).join(', '),
        })}{' '}
        {t('Whoever reads its mail can sign in as any of them.')}
      </p>
    )
  );
}
