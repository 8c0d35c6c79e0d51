import assert from 'node:assert/strict';
import { extractText } from 'unpdf';
import { addFixedRecords } from './records.js';
import { openFederation } from './standIn.js';

export const HOME_WIN = [
  [15, 9],
  [15, 7],
];
export const AWAY_WIN = [
  [9, 15],
  [7, 15],
];

/** A stand-in with the fixed records among its fields. */
export async function openLeague(t, options) {
  const federation = await openFederation(t, options);
  return Object.assign(federation, await addFixedRecords(federation));
}

/** Asserts that a Driver's call is refused with `status`, in words that match `pattern`. */
export const refused = (call, status, pattern = /./) =>
  assert.rejects(call, error => {
    assert.equal(error.status, status, error.message);
    assert.match(error.body.message, pattern);
    return true;
  });

export const column = (rows, key) => rows.map(row => row[key]);

export const titlesFor = async user => column(await user.list('/me/notifications'), 'title');

export async function readPdf(bytes) {
  const { totalPages, text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return { pages: totalPages, text: text.replace(/\s+/g, ' ') };
}

/** A competition whose teams have the given names, and are its `teams` by name. */
export async function competitionOf(federation, kind, names, more) {
  const competition = await federation.competition(kind, more);
  const teams = {};
  for (const name of names)
    teams[name] = await federation.team(competition, name, { venue: `Court ${name}` });
  return {
    ...competition,
    teams,
    read: part => federation.guest.get(`/competitions/${competition.id}/${part}`),
  };
}
