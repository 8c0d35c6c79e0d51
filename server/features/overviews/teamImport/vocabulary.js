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
];
const NAME_PART = `(${NAME}|${GIVEN}|${SURNAME})?`;
const oneOf = words => `(${words.replaceAll(' ', '|')})`;

/** As in "Player 2", "2. pilotaria", "Segundo jugador" and "Nom du joueur n° 2". */
function numbered(words, number) {
  const figure = `(${NUMBER}?0?${number}(st|nd|rd|th|er|e|eme|o|a|r|n|do)?|${ORDINALS[number - 1] ?? number})`;
  return anyOf(`${NAME_PART}(${oneOf(words)}${figure}|${figure}${oneOf(words)})${NAME_PART}`);
}

const named = words => anyOf(`${NAME}?${oneOf(words)}${NAME}?`);

const HEADINGS = [
  ...Object.entries({
    Competition: named(
      'competition competicion? lehiaketa(ren)? championship championnat campeonato campionat txapelketa(ren)? tournament tournoi torneo torneig league ligue l?liga series? seriea',
    ),
    Club: anyOf(CLUB),
    Team: named('team equipo equipe? taldea?(ren)? pair pareja parella paire bikotea?'),
    Venue: anyOf(
      '(home|etxeko)?(venue|court|cancha|canxa|kantxa|fronton?|frontoia?|pilotalekua?|trinquete?|trinketea?|pista|lieu|lugar|lloc|sede|terrain)(local|propia|adomicile|juego|jeu|joc)?',
    ),
    // A player with no number, or known by their place on the court: see `numberPlayers`.
    Player: named(
      `${PLAYER} front back delanter[oa] zaguer[oa] aurrelaria? atzelaria? avant arriere davanter saguer rest(o|aire)? mitger punter`,
    ),
    Delegate: named(DELEGATE),
  }),
  ...ROSTER_COLUMNS.player.map((column, at) => [column, numbered(PLAYER, at + 1)]),
  ...ROSTER_COLUMNS.delegate.map((column, at) => [column, numbered(DELEGATE, at + 1)]),
];

export const columnOf = headingReader(HEADINGS, Object.values(COLUMNS), columnTitle);

/** Gives each player's column that has no number the first that is free. */
export function numberPlayers(columns) {
  const free = ROSTER_COLUMNS.player.filter(column => !columns.includes(column));
  return columns.map(column => (column === 'Player' ? free.shift() : column));
}
