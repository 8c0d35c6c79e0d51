// not-a-message: these words are read, and never shown.
// How clubs word their lists, in English, Spanish, French, Basque and Valencian.
import { LANGUAGES, inLanguage } from '@pelota/rules/language';
import { fold } from '@pelota/rules/text/names';
import { COLUMNS, columnTitle } from './columns.js';

const FILLERS = new Set('of the and de del la el y e i du des et eta'.split(' '));

/** The words that carry meaning, folded, without "(dd/mm/aaaa)" or the "/a" of "Jugador/a". */
const wordsOf = text =>
  fold(text.slice(0, 200).replace(/\(.*?\)|\b[dl]['’]|\/(a|se|euse)\b/gi, ' '))
    .split(/[^a-z\d]+/)
    .filter(word => word && !FILLERS.has(word));

const anyOf = (...lists) => new RegExp(`^(${lists.join(' ').replaceAll(' ', '|')})$`);

const NAME = '(name|nombres?|noms?|izena?)';
const GIVEN = '(firstnames?|givennames?|forenames?|prenoms?|nombrepila)';
const SURNAME =
  '(surnames?|lastnames?|familynames?|apellidos?|cognoms?|llinatges?|abizena?k?|deiturak?|nomfamille)';
const PERSON =
  '(member|player|socio|socia|soci|jugadora?|deportista|federado|joueur|licencie|adherent|pelotari|pilotaria?|jokalaria(ren)?|bazkidea(ren)?)';
const PLAYER = 'players? jugador(a|es|as|s)? joueu(r|se)s? jokalari(a|ak)? p[ei]lotari(a|ak|s)?';
const DATE = '(date|day|fecha|fec|fch|f|data|d|eguna)';
const NUMBER = '(number|numero|num|nro|no|nr|n|id|zenbakia|zenb|zk|zbk|zkia)';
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
  Club: anyOf(`${NAME}?(club|[ck]luba(ren)?|sociedad|societe|association|elkartea)${NAME}?`),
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

const keyOf = heading => wordsOf(heading).join('');

const readTemplates = () =>
  new Map(
    Object.keys(LANGUAGES).flatMap(language =>
      inLanguage(language, () =>
        Object.values(COLUMNS).map(column => [keyOf(columnTitle(column)), column]),
      ),
    ),
  );
/** The template's own headings in every language, read on first use, when the catalogues are loaded. */
let templateHeadings;

export function columnOf(heading) {
  const key = keyOf(heading);
  templateHeadings ??= readTemplates();
  return HEADINGS.find(([, pattern]) => pattern.test(key))?.[0] ?? templateHeadings.get(key);
}

const ROLES = Object.entries({
  player: anyOf(PLAYER),
  delegate: anyOf('delegates? delegad[oa]s? delegats? deleguee?s? ordezkari(a|ak)? delegatua?'),
  referee: anyOf('referees? arbitr[oae]s? jueza? juges? jutge(ssa)? epaile(a|ak)? arbitroa'),
});

/** The role that each word of a cell names, or undefined for a word that names none. */
export const rolesIn = cell =>
  wordsOf(cell.replace(/\((.{5,}?)\)/g, ' $1')).map(
    word => ROLES.find(([, pattern]) => pattern.test(word))?.[0],
  );

const TOTAL = anyOf('(sub)?total(es|s)? totaux suma guztira');

export const namesTotal = cell => TOTAL.test(wordsOf(cell.replace(/^grand /i, ''))[0]);
