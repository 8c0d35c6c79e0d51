// All that a signed report shows beside its content is stored with it, as its `asSigned`:
//
// - `federationName`, `timeZone`, `language` (English where there is none) and `signerName`
// - `match`: its names, round, date and venue; its `format`; and the competition's `category` and `season`
// - `officials` and `players`, each with `userId`, `fullName` and `licenseNumber`
// - `filledInAt`: null, or when this was taken for a report that was signed without it
import { teamCame } from '@pelota/rules/report/content';
import { among } from '../../../db/rows.js';
import { getCompetition } from '../../competitions/facts/competition.js';
import { namesOf, toMatch } from '../../competitions/facts/match.js';
import { officialsOf } from '../../competitions/officials/officials.js';
import { playerIdsIn } from './players.js';
import { reviewColumns } from './review.js';

const FILLED_AT_ONCE = 500;

async function describePeople(db, userIds) {
  const rows = await db
    .selectFrom('users')
    .leftJoin('licenses', 'licenses.userId', 'users.id')
    .select(['users.id', 'fullName', 'type', 'number'])
    .where(among('users.id', userIds))
    .execute();
  return (userId, licenseType) => {
    const own = rows.filter(row => row.id === userId);
    const licenseNumber = own.find(row => row.type === licenseType)?.number ?? null;
    return { userId, fullName: own[0].fullName, licenseNumber };
  };
}

/** How things stand around a report's `content` at this moment. */
export async function takeAsSigned(
  { db, settings },
  { match, competition, format, officials, content, signerId },
) {
  const playerIds = playerIdsIn(content);
  const person = await describePeople(db, [
    signerId,
    ...playerIds,
    ...officials.map(official => official.userId),
  ]);
  const { scheduledAt, venue } = match;
  const { category, season } = competition;
  return {
    federationName: settings.federationName,
    timeZone: settings.timeZone,
    language: settings.language,
    signerName: person(signerId).fullName,
    match: { ...namesOf(match), scheduledAt, venue },
    format,
    category,
    season,
    officials: officials.map(({ userId, role }) => ({
      ...person(userId, role === 'delegate' ? role : 'referee'),
      role,
    })),
    players: playerIds.map(userId => person(userId, 'player')),
    filledInAt: null,
  };
}

async function fillIn(call, row) {
  const { db, now } = call;
  const competition = await getCompetition(db, row.competitionId);
  const content = JSON.parse(row.content);
  const asSigned = await takeAsSigned(call, {
    ...row,
    match: toMatch({ ...row, competitionName: competition.name }),
    competition,
    format: competition.format,
    officials: await officialsOf(db, row.id),
    content,
  });
  await db
    .updateTable('signedReports')
    .set({
      asSigned: JSON.stringify({ ...asSigned, language: 'en', filledInAt: now }),
      ...reviewColumns({
        content,
        format: competition.format,
        marks: JSON.parse(row.marks).filter(mark => teamCame(content, row, mark.teamId)),
      }),
    })
    .where('matchId', '=', row.id)
    .where('revision', '=', row.revision)
    .execute();
}

/** Gives some versions that were signed without an `asSigned` one from today's records. Says how many. */
export async function fillInReports(call) {
  const lacking = await call.db
    .selectFrom('signedReports')
    .innerJoin('matches', 'matches.id', 'signedReports.matchId')
    .innerJoin('teams as home', 'home.id', 'signedReports.homeTeamId')
    .innerJoin('teams as away', 'away.id', 'signedReports.awayTeamId')
    .select([
      'matches.id',
      'matches.competitionId',
      'round',
      'state',
      'scheduledAt',
      'matches.venue',
    ])
    .select(['bracketSlot', 'homeSource', 'awaySource'])
    .select(['revision', 'content', 'marks', 'signerId'])
    .select(['home.id as homeTeamId', 'home.name as homeName'])
    .select(['away.id as awayTeamId', 'away.name as awayName'])
    .where('asSigned', 'is', null)
    .limit(FILLED_AT_ONCE)
    .execute();
  for (const row of lacking) await fillIn(call, row);
  return lacking.length;
}
