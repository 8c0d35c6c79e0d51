// not-a-message: these words are read, and never shown.
import { fold } from './names.js';

const PARTICLES = new Set('de del la las los le du da dos van von der san santa'.split(' '));
const JOINERS = ['y', 'i'];
/** Given names that often follow another, and are seldom a surname. */
const SECOND_GIVEN = new Set(
  `ana ander andoni angel angeles antoni antonio baptiste carlos carmen claude david elena eduardo
  enrique francisco francois ignacio inaki isabel javier jesus joan jon jose josep joxe juan louis luis
  luisa manuel mari maria marie michel miguel mikel miquel pablo paul pedro pierre pilar rafael ramon
  teresa vicent`.split(/\s+/),
);

/** A name's parts, each with the particles that lead to it: "Ana", "de la Fuente". */
function partsOf(fullName) {
  const [parts, leading] = [[], []];
  for (const word of fullName.trim().split(/\s+/)) {
    if (JOINERS.includes(word)) continue;
    leading.push(word);
    if (!PARTICLES.has(fold(word))) parts.push(leading.splice(0).join(' '));
  }
  return leading.length ? [...parts, leading.join(' ')] : parts;
}

const isGiven = part => /[.ª]$/.test(part) || SECOND_GIVEN.has(fold(part).split(' ').pop());

/**
 * The surname that a player is known by, which is the first of two. A name is stored whole, so this is
 * a guess: "Jokin Altuna Etxeberria" is Altuna, and "Jon Ander Albisu" is Albisu.
 */
export function surnameOf(fullName) {
  const [given, ...rest] = partsOf(fullName);
  while (rest.length > 1 && isGiven(rest[0])) rest.shift();
  // "Ruiz de Larramendi Goñi" has two surnames, not three.
  if (rest.length > 2 && !/^de\s/.test(rest[1])) rest.shift();
  return rest[0] ?? given;
}

const wordsOf = name => fold(name).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whether a team bears only words of its club's name, with any letter or number: "Aia", "Aia B", "Aia II". */
export function isNamedAfterClub(teamName, clubName) {
  const words = wordsOf(teamName).filter(word => !/^(.|\d+|[ivx]+)$/.test(word));
  return words.length > 0 && words.every(word => wordsOf(clubName).includes(word));
}
