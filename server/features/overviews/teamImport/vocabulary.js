// not-a-message: a column's id is its English heading, and the other words are read, and never shown.
// How a list of teams is headed, in English, Spanish, French, Basque and Valencian.
import { messages, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import {
  CLUB,
  DELEGATE,
  GIVEN,
  NAME,
  NUMBER,
  PLAYER,
  SURNAME,
  anyOf,
  headingReader,
  wordsOf,
} from '../imports/words.js';

const MOST_DELEGATES = 4;

export const COLUMNS = {
  competition: 'Competition',
  club: 'Club',
  team: 'Team',
  player: 'Player 1',
  delegate: 'Delegate',
  venue: 'Venue',
};

const upTo = count => Array.from({ length: count }, (_, index) => index + 1);

export const playerColumns = count => upTo(count).map(number => `Player ${number}`);

/** The columns that hold a person, by role. */
export const ROSTER_COLUMNS = {
  player: playerColumns(LIMITS.rosterSize - MOST_DELEGATES),
  delegate: upTo(MOST_DELEGATES).map(number => (number > 1 ? `Delegate ${number}` : 'Delegate')),
};

const TITLES = messages({
  Competition: 'Competition',
  Club: 'Club',
  Team: 'Team',
  Delegate: 'Delegate',
  Venue: 'Venue',
});

export function columnTitle(column) {
  const [role, number] = column.split(' ');
  if (!number) return TITLES[column];
  return role === 'Player'
    ? t('Player {{number}}', { number })
    : t('Delegate {{number}}', { number });
}

const ORDINALS = [
  'first|primer[oa]?|premiere?|lehen(engo)?',
  'second|segund[oa]|segona?|deuxieme|bigarren',
  'third|tercer[oa]?|troisieme|hirugarren',
].map(words => new RegExp(`\\b(${words})\\b`));
const NAME_PART = `(${NAME}|${GIVEN}|${SURNAME})?`;
const oneOf = words => `(${words.replaceAll(' ', '|')})`;

/** A person's column, with no number or with one: "Player 2", "2. pilotaria", "Nom du joueur n° 2". */
function numbered(words) {
  const figure = `(${NUMBER}?\\d+(st|nd|rd|th|er|e|eme|o|a|r|n|do)?)`;
  const role = oneOf(words);
  return anyOf(`${NAME_PART}(${role}${figure}?|${figure}${role})${NAME_PART}`);
}

const named = words => anyOf(`${NAME}?${oneOf(words)}${NAME}?`);

const HEADINGS = Object.entries({
  Competition: named(
    'competition competicion? lehiaketa(ren)? championship championnat campeonato campionat txapelketa(ren)? tournament tournoi torneo torneig league ligue l?liga series? seriea',
  ),
  Club: anyOf(CLUB),
  Team: named('team equipo equipe? taldea?(ren)? pair pareja parella paire bikotea?'),
  Venue: anyOf(
    '(home|etxeko)?(venue|court|cancha|canxa|kantxa|fronton?|frontoia?|pilotalekua?|trinquete?|trinketea?|pista|lieu|lugar|lloc|sede|terrain)(local|propia|adomicile|juego|jeu|joc)?',
  ),
  Player: numbered(
    `${PLAYER} front back delanter[oa] zaguer[oa] aurrelaria? atzelaria? avant arriere davanter saguer rest(o|aire)? mitger punter`,
  ),
  Delegate: numbered(DELEGATE),
});

const readHeading = headingReader(HEADINGS, Object.values(COLUMNS), columnTitle);

/** A player's column that has no number is "Player", until `numberPlayers` gives it one. */
export function columnOf(heading) {
  const plain = ORDINALS.reduce(
    (text, words, at) => text.replace(words, at + 1),
    wordsOf(heading).join(' '),
  );
  const [column, number] = [readHeading(plain), plain.match(/\d+/)?.[0]];
  const ofRole = ROSTER_COLUMNS[column?.toLowerCase()];
  return ofRole && number ? ofRole[number - 1] : column;
}

/** Gives each player's column that has no number the first that is free. */
export function numberPlayers(columns) {
  const free = ROSTER_COLUMNS.player.filter(column => !columns.includes(column));
  return columns.map(column => (column === 'Player' ? free.shift() : column));
}
