import { t } from '@pelota/rules/language';
import { showDay } from '../../../services/calendar.js';

export default {
  'license.approved': ({ type }) => [
    t('License approved'),
    t('The federation has approved your {{type}} license.', { type }),
  ],
  'license.rejected': ({ type }) => [
    t('License rejected'),
    t('The federation has rejected your {{type}} license.', { type }),
  ],
  'license.revoked': ({ type }) => [
    t('License revoked'),
    t('The federation has revoked your {{type}} license.', { type }),
  ],
  'license.newCategory': ({ type, category }) => [
    t('License changed'),
    t('The category of your {{type}} license is now {{category}}.', { type, category }),
  ],
  'license.newExpiry': ({ type, expiresAt }) => [
    t('License changed'),
    t('The last day of your {{type}} license is now {{day}}.', { type, day: showDay(expiresAt) }),
  ],
  'license.due': ({ type, expiresAt }) => [
    t('License renewal due'),
    t('The last day of your {{type}} license is {{day}}.', { type, day: showDay(expiresAt) }),
  ],
};
