import { marked } from '@pelota/rules/language';
import { titled } from '../announcements/notices.js';

export default {
  'lineup.position': titled(marked('Your position has changed')),
};
