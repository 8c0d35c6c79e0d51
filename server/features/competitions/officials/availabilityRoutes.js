import { wholeList } from '../../../db/rows.js';
import * as s from '../../../http/schema.js';
import { listAvailability, setAvailability } from './availability.js';

const daySchema = s.object({ refereeId: s.string, date: s.string, available: s.boolean });

export default [
  {
    route: 'GET /me/availability',
    summary: 'The days from today on that the referee has marked',
    access: ['referee'],
    reply: s.list(daySchema),
    handler: async call => wholeList(await listAvailability(call)),
  },
  {
    route: 'PUT /me/availability/:date',
    summary: 'Mark a day as available or unavailable',
    access: ['referee'],
    params: { date: s.day },
    body: s.object({ available: s.boolean }),
    reply: daySchema,
    handler: call => setAvailability(call, call.params.date, call.body.available),
  },
];
