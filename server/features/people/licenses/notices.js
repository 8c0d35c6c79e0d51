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
  'license.due': ({ type, expiresAt }) => [
    'License renewal due',
    `The last day of your ${type} license is ${showDay(expiresAt)}.`,
  ],
};
