import { showDay } from '../../../services/calendar.js';

export default {
  'license.approved': ({ type }) => [
    'License approved',
    `The federation has approved your ${type} license.`,
  ],
  'license.rejected': ({ type }) => [
    'License rejected',
    `The federation has rejected your ${type} license.`,
  ],
  'license.revoked': ({ type }) => [
    'License revoked',
    `The federation has revoked your ${type} license.`,
  ],
  'license.newCategory': ({ type, category }) => [
    'License changed',
    `The category of your ${type} license is now ${category}.`,
  ],
  'license.newExpiry': ({ type, expiresAt }) => [
    'License changed',
    `The last day of your ${type} license is now ${showDay(expiresAt)}.`,
  ],
  'license.due': ({ type, expiresAt }) => [
    'License renewal due',
    `The last day of your ${type} license is ${showDay(expiresAt)}.`,
  ],
};
