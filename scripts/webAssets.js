// Vite plugins that make the two browser builds light.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { LANGUAGES } from '@pelota/rules/language';
import subsetFont from 'subset-font';
import { normalizePath } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { keyOfEntry, readCatalogue, scan } from './messages/scan.js';

const GLYPH_MAP = 'material-design-icons/glyphmaps/MaterialDesignIcons.json';

const EVERY_LETTER = Array.from({ length: 0xd800 }, (_, code) => String.fromCharCode(code)).join(
  '',
);

/** The Latin letters and accents that none of the product's languages uses, as ranges of codes. */
const RARE = [
  [0x100, 0x151],
  [0x154, 0x36f],
  [0x1e00, 0x1eff],
];
const RARE_RANGE = `unicode-range: ${RARE.map(ends => `U+${ends.map(end => end.toString(16)).join('-')}`)};`;
const USUAL_LETTERS = [...EVERY_LETTER]
  .filter((_, code) => !RARE.some(([first, last]) => code >= first && code <= last))
  .join('');

/** The OpenType features that text uses by default, and figures of equal width. */
const FEATURES = ['ccmp', 'locl', 'kern', 'mark', 'mkmk', 'liga', 'calt', 'tnum'];

/** Writes a Brotli and a gzip copy beside each text file, for the server to send as they are. */
export const compressed = () => compression({ algorithms: ['brotliCompress', 'gzip'] });

/**
 * Turns the TrueType fonts that style sheets name into WOFF2. `kept` limits a font's characters, by
 * its name. Any other keeps them all, since a member's name may need any letter, but a browser fetches
 * its "-whole" file only once it has to show one of the `RARE` ones.
 */
export function webFonts(kept = {}) {
  let folder;
  return {
    name: 'web-fonts',
    enforce: 'pre',
    configResolved({ cacheDir }) {
      folder = path.join(cacheDir, 'fonts');
      fs.mkdirSync(folder, { recursive: true });
    },
    async transform(source, id) {
      if (!id.endsWith('.css')) return null;
      let code = source;
      for (const [face, url] of source.matchAll(
        /@font-face \{[^}]*url\('([^']+\.ttf)'\)[^}]*\}/g,
      )) {
        const name = path.basename(url, '.ttf');
        const font = fs.readFileSync((await this.resolve(url, id)).id);
        const faceWith = async (letters, ending = '') => {
          const file = path.join(folder, `${name}${ending}.woff2`);
          const options = { targetFormat: 'woff2', keepFeatures: FEATURES };
          fs.writeFileSync(file, await subsetFont(font, letters, options));
          return face.replace(url, normalizePath(path.relative(path.dirname(id), file)));
        };
        const faces = [await faceWith(kept[name] ?? USUAL_LETTERS)];
        if (!kept[name])
          faces.push((await faceWith(EVERY_LETTER, '-whole')).replace('}', `${RARE_RANGE}}`));
        code = code.replace(face, faces.join('\n'));
      }
      return { code, map: null };
    },
  };
}

/** The code of each icon whose name is a string in the sources under `folder`, and of its outline. */
function iconsNamedIn(folder) {
  const glyphs = createRequire(`${folder}/`)(`@react-native-vector-icons/${GLYPH_MAP}`);
  const names = fs
    .readdirSync(folder, { recursive: true })
    .filter(file => /(?<!\.test)\.js$/.test(file))
    .map(file => fs.readFileSync(path.join(folder, file), 'utf8'))
    .flatMap(source => source.match(/(?<=['"`])[a-z\d-]+(?=['"`])/g) ?? [])
    .flatMap(name => [name, `${name}-outline`])
    .filter(name => Object.hasOwn(glyphs, name));
  return Object.fromEntries(names.sort().map(name => [name, glyphs[name]]));
}

/** `webFonts`, with the icon font and its table of names cut down to the icons named under `folder`. */
export function webFontsWithIcons(folder) {
  const icons = iconsNamedIn(folder);
  return [
    webFonts({ MaterialDesignIcons: String.fromCodePoint(...Object.values(icons)) }),
    {
      name: 'icon-names',
      enforce: 'pre',
      load: id => (id.endsWith(GLYPH_MAP) ? JSON.stringify(icons) : null),
    },
  ];
}

/** The module "virtual:catalogues": by language, the address of a module with its dates and the messages that these sources use. */
export function catalogues(sources) {
  const id = 'virtual:catalogues';
  let keys;
  return {
    name: 'catalogues',
    resolveId: source => (source.startsWith(id) ? `\0${source}` : null),
    load(source) {
      const [name, language] = source.split('/');
      if (name !== `\0${id}`) return null;
      if (language) {
        keys ??= scan(sources).keys;
        const used = Object.entries(readCatalogue(language)).filter(([entry]) =>
          keys.has(keyOfEntry(entry)),
        );
        return `export { ${language} as dates } from 'date-fns/locale/${language}';
          export const catalogue = ${JSON.stringify(Object.fromEntries(used))};`;
      }
      const addresses = Object.keys(LANGUAGES)
        .filter(code => code !== 'en')
        .map(code => {
          const file = this.emitFile({
            type: 'chunk',
            id: `${id}/${code}`,
            name: `language-${code}`,
            preserveSignature: 'strict',
          });
          return `${code}: import.meta.ROLLUP_FILE_URL_${file}`;
        });
      return `export default {${addresses}};`;
    },
  };
}

/** Adds `earlyFetches.js` to a page that has languages, with the address of each one's module. */
export function earlyFetches() {
  let base;
  return {
    name: 'early-fetches',
    configResolved({ base: given }) {
      base = given;
    },
    transformIndexHtml(_, { bundle = {} }) {
      const chunks = Object.values(bundle).filter(({ name }) => name?.startsWith('language-'));
      if (!chunks.length) return [];
      const attrs = { async: true, src: `${base}earlyFetches.js` };
      for (const code of Object.keys(LANGUAGES)) {
        const chunk = chunks.find(({ name }) => name === `language-${code}`);
        attrs[`data-${code}`] = chunk ? base + chunk.fileName : '';
      }
      return [{ tag: 'script', attrs, injectTo: 'head' }];
    },
  };
}
