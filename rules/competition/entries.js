import { t } from '../language.js';
import { fold } from '../text/names.js';

const playersOf = team => team.members.filter(member => member.role === 'player');

/** Gives `warningsOf(team)`: what looks like a slip in an entry, beside a competition's `teams`. */
export function entryChecker(teams) {
  const holders = new Map();
  const nameKey = team => `name:${fold(team.name ?? '')}`;
  for (const team of teams)
    for (const key of [nameKey(team), ...playersOf(team).map(player => player.userId)])
      holders.set(key, [...(holders.get(key) ?? []), team]);

  return team => {
    const others = key => (holders.get(key) ?? []).filter(other => other.id !== team.id);
    const [namesake] = others(nameKey(team));
    return [
      ...(namesake ? [t('Another entry is also named {{name}}.', { name: namesake.name })] : []),
      ...playersOf(team).flatMap(({ userId, fullName }) =>
        others(userId).map(other =>
          t('{{player}} also plays for {{team}}.', { player: fullName, team: other.name }),
        ),
      ),
    ];
  };
}
