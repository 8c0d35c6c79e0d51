import { titled } from '../announcements/notices.js';

export default {
  'dateChange.requested': titled('Date change requested'),
  'dateChange.commented': titled('New comment on a date change'),
  'dateChange.rejected': titled('Date change rejected'),
  'dateChange.withdrawn': titled('Date change withdrawn'),
};
