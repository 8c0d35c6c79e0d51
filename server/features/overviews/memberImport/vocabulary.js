// not-a-message: these words are read, and never shown.
// How clubs word their lists, in English, Spanish, French, Basque and Valencian.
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
import { COLUMNS, columnTitle } from './columns.js';

const PERSON =
  '(member|player|socio|socia|soci|jugadora?|deportista|federado|joueur|licencie|adherent|pelotari|pilotaria?|jokalaria(ren)?|bazkidea(ren)?)';
const DATE = '(date|day|fecha|fec|fch|f|data|d|eguna)';
const LICENSE = '(licen[sc]e|l?licencia|lizentzia(ren)?)';

/** Each column's headings, with their words run together. The first column that fits is taken. */
const HEADINGS = Object.entries({
  'Full name': anyOf(
    `fullname ${NAME}completo? (${NAME}|${GIVEN})${SURNAME} ${SURNAME}(${NAME}|${GIVEN}) ${NAME}${GIVEN} ${GIVEN}${NAME}`,
  ),
  'Given name': anyOf(`${GIVEN}${PERSON}?`),
  Name: anyOf(`${PERSON}?${NAME}${PERSON}?`),
  Surname: anyOf(
    `(first|primero?|lehen(engo)?|1(er|r|o)?|${PERSON})?${SURNAME}(1|paterno|${PERSON})?`,
  ),
  'Second surname': anyOf(
    `(second|segundo|segon|bigarren|2(do|n|o)?)${SURNAME} ${SURNAME}(2|materno)`,
  ),
  Email: anyOf(
    '(adresse|direccion|adreca)?(e?mail|correo|correu|courriel|mel)(address|electronico?|contacto?)?',
    'adresseelectronique adrecaelectronica (posta|helbide)elektronikoa? e?posta emaila',
  ),
  'Birth date': anyOf(
    `${DATE}?(birth|born|nacimiento|nacim|nac|nacid[oa]|naissance|naiss|naixement|naiximent|naix|jaiotza|jaiotze|jaiot)${DATE}?`,
    'dob ddn nee?le',
  ),
  Club: anyOf(CLUB),
  Role: anyOf('roles? rols? rolak? funcion? fonction funtzioa estamento? estamentua'),
  'License number': anyOf(`${NUMBER}?${LICENSE}(federativa)?${NUMBER}?`),
  Category: anyOf(`(category|categoria|categorie|kategoria|maila|cat)${LICENSE}?`),
  Expiry: anyOf(
    `${DATE}?${LICENSE}?(fin)?(expiry|expires|expiration|expiracion?|caducidad|caducitat|caduca|vencimiento|venciment|vence|validez|validesa|vigencia|validite|echeance|iraungitzea?|iraungipena?)${LICENSE}?${DATE}?`,
    'valid[oa]?(until|to|hasta|fins) val(able|ide)jusquau expirele',
  ),
  // The name, in a file that has no other column for it.
  Person: anyOf(PLAYER, 'deportistas?'),
});

export const columnOf = headingReader(HEADINGS, Object.values(COLUMNS), columnTitle);

const ROLES = Object.entries({
  player: anyOf(PLAYER),
  delegate: anyOf(DELEGATE),
  referee: anyOf('referees? arbitr[oae]s? jueza? juges? jutge(ssa)? epaile(a|ak)? arbitroa'),
});

/** The role that each word of a cell names, or undefined for a word that names none. */
export const rolesIn = cell =>
  wordsOf(cell.replace(/\((.{5,}?)\)/g, ' $1')).map(
    word => ROLES.find(([, pattern]) => pattern.test(word))?.[0],
  );
