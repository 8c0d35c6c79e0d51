import { ANYONE } from '../../../http/access.js';
import { byCompetition } from '../../competitions/facts/scopes.js';
import { wallSheet } from './wallSheet.js';

export default [
  {
    route: 'GET /competitions/:id/pdf',
    summary: "A competition's tables, brackets, dates and results, for a notice board",
    access: ANYONE,
    cached: byCompetition,
    produces: 'application/pdf',
    handler: call => wallSheet(call, call.params.id),
  },
];
