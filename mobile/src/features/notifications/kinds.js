export const NOTICE_KINDS = {
  call_up: { title: 'Call-ups', icon: 'bullhorn' },
  date_change: { title: 'Date changes', icon: 'calendar-sync' },
  federation: { title: 'Federation matters', icon: 'bank' },
};
