// not-a-message: these words are read, and never shown.
// The words that all lists share, in English, Spanish, French, Basque and Valencian.
import { LANGUAGES, inLanguage } from '@pelota/rules/language';
import { fold } from '@pelota/rules/text/names';

const FILLERS = new Set('of the and de del la el y e i du des et eta'.split(' '));

/** The words that carry meaning, folded, without "(dd/mm/aaaa)" or the "/a" of "Jugador/a". */
export const wordsOf = text =>
  fold(text.slice(0, 200).replace(/\(.*?\)|\b[dl]['’]|\/(a|se|euse)\b/gi, ' '))
    .split(/[^a-z\d]+/)
    .filter(word => word && !FILLERS.has(word));

export const anyOf = (...lists) => new RegExp(`^(${lists.join(' ').replaceAll(' ', '|')})$`);

export const NAME = '(name|nombres?|noms?|izena?)';
export const GIVEN = '(firstnames?|givennames?|forenames?|prenoms?|nombrepila)';
export const SURNAME =
  '(surnames?|lastnames?|familynames?|apellidos?|cognoms?|llinatges?|abizena?k?|deiturak?|nomfamille)';
export const PLAYER =
  'players? jugador(a|es|as|s)? joueu(r|se)s? jokalari(a|ak)? p[ei]lotari(a|ak|s)?';
export const NUMBER = '(number|numero|num|nro|no|nr|n|id|zenbakia|zenb|zk|zbk|zkia)';
export const DELEGATE =
  'delegates? delegad[oa]s? delegats? deleguee?s? ordezkari(a|ak)? delegatua?';
export const CLUB = `${NAME}?(club|[ck]luba(ren)?|sociedad|societe|association|elkartea)${NAME}?`;

const keyOf = heading => wordsOf(heading).join('');

/**
 * Gives `columnOf(heading)`. `patterns` lists `[column, pattern]`, for headings with their words run
 * together, and the first that fits is taken. The `template`'s own headings are known in every language.
 */
export function headingReader(patterns, template, titleOf) {
  // Read on first use, when the catalogues are loaded.
  let titled;
  return heading => {
    const key = keyOf(heading);
    titled ??= new Map(
      Object.keys(LANGUAGES).flatMap(language =>
        inLanguage(language, () => template.map(column => [keyOf(titleOf(column)), column])),
      ),
    );
    return patterns.find(([, pattern]) => pattern.test(key))?.[0] ?? titled.get(key);
  };
}

const TOTAL = anyOf('(sub)?total(es|s)? totaux suma guztira');

export const namesTotal = cell => TOTAL.test(wordsOf(cell.replace(/^grand /i, ''))[0]);
