import { t } from '@pelota/rules/language';
import { datesLike, mayBeSamePerson } from '@pelota/rules/people/lookalikes';
import { useWatch } from 'react-hook-form';
import { describeRecord } from './describeRecord.js';
import { useMembers } from './useMembers.js';

/** Warns while a form's name and birth date seem to be those of a member. */
export function AlreadyRegistered() {
  const [fullName = '', birthDate = ''] = useWatch({ name: ['fullName', 'birthDate'] });
  const [born, swapped] = /^(19|20)\d\d-/.test(birthDate) ? datesLike(birthDate) : [];
  const likely = [
    ...useMembers('birthDate', born),
    ...useMembers('birthDate', swapped),
    ...useMembers('search', born && /\S\s+\S/.test(fullName) && fullName.trim()),
  ].find(member => mayBeSamePerson(member, { fullName, birthDate }));
  return (
    likely && (
      <p role="alert">
        {t('{{member}} is already registered. Add this member only if they are someone else.', {
          member: describeRecord(likely),
        })}
      </p>
    )
  );
}
