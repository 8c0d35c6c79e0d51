import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { getCompetition } from '../facts/competition.js';
import { competitionSchema, seasonSchema } from '../facts/schemas.js';
import { copyTeams } from '../teams/entries.js';
import { createCompetition } from './changes.js';
import { describeCompetition } from './competitions.js';

export default [
  {
    route: 'POST /staff/competitions/:id/copy',
    summary: 'Create a competition with the rules and teams of this one, and no matches',
    access: STAFF,
    audited: true,
    body: s.object({ name: s.name, season: seasonSchema }),
    status: 201,
    reply: competitionSchema,
    async handler(call) {
      const source = await getCompetition(call.db, call.params.id);
      const { id } = await createCompetition(
        call,
        { ...source, ...call.body, finished: false },
        source,
      );
      await copyTeams(call, source.id, id);
      return describeCompetition(call.db, id);
    },
  },
];
