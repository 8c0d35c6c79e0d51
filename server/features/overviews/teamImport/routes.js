import * as s from '../../../http/schema.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { seasonSchema } from '../../competitions/facts/schemas.js';
import { teamSchema } from '../../competitions/teams/schemas.js';
import { TAKES_A_LIST, importReply, templateRoute } from '../imports/api.js';
import { importSubject, importTeams, prepareImport } from './importing.js';
import { leadingColumns } from './teamFile.js';
import { COLUMNS, columnTitle, playerColumns } from './vocabulary.js';

const { name, clubName, venue, members } = teamSchema.properties;
const entrySchema = s.object({ name, clubName, venue, members });

const rowSchema = s.extend(entrySchema, {
  line: s.integer,
  outcome: s.choice(['new', 'changed', 'known', 'repeated']),
  id: s.maybeString,
  competitionId: s.string,
  competitionName: s.string,
  was: s.nullable(entrySchema),
  notes: s.array(s.string),
});

/** For a pair, or for a side of the one competition. */
async function templateTitles({ db, query }) {
  const competition = query.competitionId && (await getCompetition(db, query.competitionId));
  const people =
    competition?.kind === 'individual'
      ? playerColumns(1)
      : [COLUMNS.team, ...playerColumns(competition?.format.playersPerSide ?? 2)];
  return [...leadingColumns(query), ...people, COLUMNS.delegate, COLUMNS.venue].map(columnTitle);
}

export default [
  {
    route: 'POST /staff/teams/import',
    summary: 'Import teams from a workbook or a CSV file, all or none',
    ...TAKES_A_LIST,
    audited: importSubject,
    query: s.object(
      {},
      { preview: s.boolean, season: seasonSchema, competitionId: s.id, digest: s.id },
    ),
    reply: importReply(rowSchema, { updated: s.integer, digest: s.string }),
    prepare: prepareImport,
    handler: importTeams,
  },
  {
    ...templateRoute('GET /staff/teams/import/template', templateTitles),
    query: s.object({}, { competitionId: s.id }),
  },
];
