import { t } from '@pelota/rules/language';
import { ROLE_TITLES } from '@pelota/rules/text/terms';

export default {
  'merge.rolesLeftOut': ({ roles }) => [
    t('You were already registered'),
    t(
      'Your sign-up has joined your record. Ask the federation if you still want this role: {{roles}}.',
      {
        roles: roles.map(role => ROLE_TITLES[role]).join(', '),
      },
    ),
  ],
};
