import { ANYONE } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { askingPage, unsubscribe } from './unsubscribing.js';

const page = { access: ANYONE, query: s.object({ token: s.text(200) }), produces: 'text/html' };

export default [
  {
    route: 'GET /mail/unsubscribe',
    summary: 'The page that asks whether to stop mailing notifications',
    ...page,
    handler: askingPage,
  },
  {
    route: 'POST /mail/unsubscribe',
    summary: 'Stop mailing notifications to the address that this token was sent to',
    ...page,
    consumes: ['application/x-www-form-urlencoded', 'multipart/form-data'],
    handler: unsubscribe,
  },
];
