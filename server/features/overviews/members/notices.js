import { t } from '@pelota/rules/language';

export default {
  'registration.validated': () => [
    t('Registration validated'),
    t('The federation has validated your registration.'),
  ],
  'registration.rejected': () => [
    t('Registration not accepted'),
    t('Ask the federation or your club what is missing.'),
  ],
};
