import { marked } from '@pelota/rules/language';
import { titled } from '../announcements/notices.js';

export default {
  'dateChange.requested': titled(marked('Date change requested')),
  'dateChange.commented': titled(marked('New comment on a date change')),
  'dateChange.rejected': titled(marked('Date change rejected')),
  'dateChange.withdrawn': titled(marked('Date change withdrawn')),
};
