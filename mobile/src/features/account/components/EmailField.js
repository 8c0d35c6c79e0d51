import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { EMAIL_PATTERN } from '@pelota/rules/people/accounts';
import { string } from 'yup';
import { FormField } from '../../../components/FormField';

export const emailRule = string()
  .trim()
  .matches(EMAIL_PATTERN, () => t('Enter an e-mail address, such as name@example.org.'));

export function EmailField(props) {
  return (
    <FormField
      name="email"
      label={t('E-mail address')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      maxLength={LIMITS.email}
      {...props}
    />
  );
}
