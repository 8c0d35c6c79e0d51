// The app's own list of screens, and the addresses that open each of them in the demo.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { parse } from '@babel/parser';
import { MOBILE } from './metro.js';

/** The list imports every screen, which Node cannot load, so its source is read. */
function listed(list) {
  const source = fs.readFileSync(path.join(MOBILE, 'src/navigation/screens.js'), 'utf8');
  return parse(source, { sourceType: 'module' })
    .program.body.flatMap(statement => statement.declaration?.declarations ?? [])
    .find(({ id }) => id.name === list)
    .init.elements.map(({ properties }) => {
      const fields = Object.fromEntries(properties.map(({ key, value }) => [key.name, value]));
      const title = fields.title?.arguments[0].value.split('|')[0];
      return { name: fields.name.value, path: fields.path.value, title };
    });
}

export const [TABS, DETAILS] = ['TABS', 'DETAILS'].map(listed);

/** The records to open, by the first part of a screen's path. Each member tries the others' too. */
export async function recordsOf({ guest, referee, delegate, player }) {
  const [played] = await guest.list('/matches?state=reported');
  const [live] = await guest.list('/live');
  const [ranked] = await guest.list('/rankings');
  const [next] = await delegate.list('/me/matches');
  const [{ teamId }] = (await delegate.get(`/me/matches/${next.id}`)).teams;
  const tied = (await guest.list('/matches?state=open')).find(match => match.legs > 1);
  const first = async (user, url) => (await user.list(url))[0];
  return {
    competitions: await guest.list('/competitions'),
    matches: [played, next, { id: live.matchId }],
    ties: [tied],
    teams: [{ id: teamId }],
    players: [{ id: ranked.userId }],
    news: [await first(guest, '/news')],
    reports: [
      await first(referee, '/me/assignments?signed=true'),
      await first(referee, '/me/assignments'),
    ],
    'my-matches': [{ id: next.id, teamId }],
    license: [await first(referee, '/me/licenses'), await first(player, '/me/licenses')],
    receipts: await referee.list('/me/receipts'),
  };
}

export function addressesOf(screen, records) {
  if (!screen.path.includes(':')) return [screen.path];
  const examples = records[screen.path.split('/')[0]];
  assert.ok(examples?.length, `recordsOf has nothing to open ${screen.path} with`);
  return examples.map(record => screen.path.replace(/:(\w+)/g, (_, name) => record[name]));
}
