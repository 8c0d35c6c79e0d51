import { ERASED_NAME } from '@pelota/rules/accounts';
import { fold } from '@pelota/rules/text';

const WORD = /[\p{L}\p{M}'’·]+/gu;
const PARTICLES = ['de', 'del', 'la', 'las', 'los', 'le', 'du', 'i', 'y'];
const BLANKS = new RegExp(
  `${ERASED_NAME}(?:[ -](?:(?:${PARTICLES.join('|')}) )*${ERASED_NAME})+`,
  'gi',
);

const wordsOf = name => fold(name).match(WORD) ?? [];

/** A team's name without that of one of its people: "Peña / Sarasola" keeps Sarasola, and any team its club's name. */
export function nameWithout(team, fullNames) {
  const spared = [...PARTICLES, ...wordsOf(team.clubName)];
  const own = fullNames.flatMap(wordsOf).filter(word => word.length > 1 && !spared.includes(word));
  return team.name
    .replace(WORD, word => (own.includes(fold(word)) ? ERASED_NAME : word))
    .replace(BLANKS, ERASED_NAME);
}
