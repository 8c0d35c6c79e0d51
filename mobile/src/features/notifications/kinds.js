import { marked } from '@pelota/rules/language';

export const NOTICE_KINDS = {
  call_up: { title: marked('Call-ups'), icon: 'bullhorn' },
  date_change: { title: marked('Date changes'), icon: 'calendar-sync' },
  federation: { title: marked('Federation matters'), icon: 'bank' },
};
