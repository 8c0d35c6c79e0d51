import { mayBeSamePerson } from '@pelota/rules/accounts';
import { t } from '@pelota/rules/language';
import { useWatch } from 'react-hook-form';
import { useList } from '../../api.js';
import { describeRecord } from './describeRecord.js';

/** Warns while a form's name and birth date seem to be those of a member. */
export function AlreadyRegistered() {
  const [fullName = '', birthDate = ''] = useWatch({ name: ['fullName', 'birthDate'] });
  const { data } = useList(
    '/staff/users',
    { birthDate },
    { whole: true, skip: !/^(19|20)\d\d-/.test(birthDate) },
  );
  const likely = data?.find(member => mayBeSamePerson(member, { fullName, birthDate }));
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
