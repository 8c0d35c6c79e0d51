// Each list runs from the bottom up, and a folder imports only from those before it. ESLint enforces it.
const within = (folder, names) => names.split(' ').map(name => `${folder}/${name}`);

const server = [
  ...within('server', 'db http'),
  ...within('server/features/base', 'names notifications news labels staffLog'),
  ...within('server/features/people', 'clubs accounts invoices licenses payments'),
  ...within(
    'server/features/competitions',
    'facts matches stages teams setup officials tables rankings',
  ),
  ...within(
    'server/features/matchDay',
    'announcements matchWeek dateChanges reports disputes live rulings receipts',
  ),
  ...within(
    'server/features/overviews',
    'assignments favorites home family inbox noticeMail profiles calendar toDo members mergeAndErase imports memberImport teamImport federation wallSheet calendarFeeds sharedPages',
  ),
];

const app = [
  ...within('mobile/src', 'state api components user'),
  ...within('mobile/src/features', 'documents news payments licenses receipts'),
  ...within(
    'mobile/src/features',
    'disputes matches standings cups rankings competitions profiles',
  ),
  ...within('mobile/src/features', 'reports matchWeek dateChanges referee'),
  ...within('mobile/src/features', 'notifications account home'),
  ...within('mobile/src', 'navigation store'),
];

module.exports = [server, app];
