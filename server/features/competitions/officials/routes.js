import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { wholeList } from '../../../db/rows.js';
import { STAFF } from '../../../http/access.js';
import * as s from '../../../http/schema.js';
import { unorderedLists } from '../../../http/staleCheck.js';
import { lockMatch } from '../matches/matches.js';
import { matchTime } from '../matches/staleChecks.js';
import { refereesFor } from './candidates.js';
import { appointMainReferee, mainRefereeCheck } from './mainReferee.js';
import { appointOfficials, officialsNamed, officialsOf } from './officials.js';
import { officialSchema } from './schemas.js';

const officialsSeen = s.array(s.object({ userId: s.id, role: s.label }), 9);

const matchSeen = s.object(
  { id: s.id },
  {
    scheduledAt: s.instant,
    venue: s.text(LIMITS.name, 0),
    state: s.label,
    refereeId: s.nullable(s.id),
  },
);

const officials = async ({ match }, { db, body }) => ({
  field: 'officials',
  ...unorderedLists(officialsSeen, {
    was: body.was,
    is: await officialsOf(db, match.id),
    wanted: officialsNamed(body),
  }),
  message: () =>
    t("This match's officials have changed meanwhile. Look at them, then choose again."),
});

export default [
  {
    route: 'GET /staff/matches/:id/referees',
    summary: 'The referees who could be named, with who is unavailable or busy that day',
    access: STAFF,
    reply: s.list(
      s.object({
        id: s.string,
        fullName: s.string,
        unavailable: s.boolean,
        sameDay: s.array(s.object({ scheduledAt: s.string, venue: s.string })),
      }),
    ),
    handler: async call => wholeList(await refereesFor(call, call.params.id)),
  },
  {
    route: 'PUT /staff/matches/:id/officials',
    summary: "Name a match's referees and its match delegate",
    access: STAFF,
    audited: true,
    body: s.object(
      {
        referees: s.array(s.object({ refereeId: s.id, role: s.choice(['main', 'assistant']) }), 8),
      },
      {
        delegateId: s.nullable(s.id),
        was: officialsSeen,
        scheduledAt: s.instant,
      },
    ),
    staleCheck: {
      lock: ({ db, params }) => lockMatch(db, params.id),
      compare: [matchTime, officials],
    },
    reply: s.list(officialSchema),
    handler: async call => wholeList(await appointOfficials(call, call.params.id, call.body)),
  },
  {
    route: 'PUT /staff/matches/main-referee',
    summary:
      'Make one referee, or nobody, the main referee of some matches, each given as it was seen',
    access: STAFF,
    audited: (_, { matches }) => ({ id: matches[0].id }),
    body: s.object({
      refereeId: s.nullable(s.id),
      matches: { ...s.array(matchSeen, LIMITS.matchesAppointed), minItems: 1 },
    }),
    staleCheck: mainRefereeCheck,
    reply: s.done,
    handler: appointMainReferee,
  },
];
