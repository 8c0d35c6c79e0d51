import { sql } from 'kysely';
import { openDatabase } from '../db/open.js';
import { IN_MEMORY } from '../db/sqlite.js';
import { SIGNATURE } from '../demo/driver.js';
import { HOME_WIN, column, openLeague } from './checks.js';

const schema = await openDatabase({ sqliteFile: IN_MEMORY });
export const { rows: COLUMNS } = await sql`
  select t.name as "table", c.name, k."table" as parent
  from sqlite_schema t join pragma_table_info(t.name) c
  left join pragma_foreign_key_list(t.name) k on k."from" = c.name
  where t.type = 'table'`.execute(schema);
await schema.destroy();

/** Every row of the database, by table. */
export async function everyRow({ db }) {
  const rows = {};
  for (const table of new Set(column(COLUMNS, 'table')))
    rows[table] = await db.selectFrom(table).selectAll().execute();
  return rows;
}

/** Each "table.column" in which a row holds the text. */
export async function placesOf(f, text) {
  const places = new Set();
  for (const [table, rows] of Object.entries(await everyRow(f)))
    for (const row of rows)
      for (const name in row) if (String(row[name]).includes(text)) places.add(`${table}.${name}`);
  return [...places].filter(place => place !== 'users.id').sort();
}

/** The fixed records, after a week in which the player, the delegates and the referee have done all that they can. */
export async function openBusyWeek(t) {
  const f = await openLeague(t);
  await f.license(f.player, 10);
  await f.staff.put('/staff/fees/player', { amountCents: 3000 });
  await f.player.post(`/licenses/${(await f.player.list('/me/licenses'))[0].id}/renew`);
  await f.player.get('/me/calendar');
  await f.player.put(`/me/favorites/${f.home.id}`);
  await f.player.put(`/matches/${f.match.id}/survey`, { available: false, reason: 'A sore hand' });
  await f.homeDelegate.put(`/matches/${f.match.id}/lineups/${f.home.id}`, {
    entries: f.home.players.map(({ id }) => ({ userId: id, slot: 'starter' })),
  });
  await f.appoint(f.match, { delegate: f.awayDelegate });
  const { revision } = await f.sign(f.match, HOME_WIN);
  await f.homeDelegate.post(`/reports/${f.match.id}/dispute`, { revision, reason: 'It was 15-6' });
  const receipt = await f.staff.post('/staff/receipts', {
    refereeId: f.referee.id,
    matchId: f.match.id,
    issuer: 'federation',
    amountCents: 4000,
  });
  await f.referee.post(`/receipts/${receipt.id}/sign`, { signatureImage: SIGNATURE });

  f.entrant = await f.team(await f.competition('individual'), undefined, { players: [f.player] });
  f.pair = await f.team(f.league, 'Aldapa: PEÑA-Sarasola', {
    players: f.home.players,
    delegates: [f.homeDelegate],
  });
  f.next = await f.schedule(f.league, f.pair, f.away, { scheduledAt: f.inDays(5) });
  const request = await f.homeDelegate.post(`/matches/${f.next.id}/date-changes`, {
    proposedAt: f.inDays(6),
    comment: 'A wedding',
  });
  await f.awayDelegate.post(`/date-changes/${request.id}/comments`, { comment: 'We will see' });
  return f;
}
