import fs from 'node:fs';
import path from 'node:path';
import { currentLanguage } from '@pelota/rules/language';
import { markup } from '../../../services/page.js';
import { STYLE } from './style.js';

const LOCALES = { en: 'en_GB', es: 'es_ES', eu: 'eu_ES', fr: 'fr_FR', ca: 'ca_ES' };
const STYLE_SHEET = /<link rel="stylesheet"[^>]* href="\/app\/([^"]+)">/g;
const DESCRIPTION_LENGTH = 200;

let build;

/** The build's page, with its style sheets inside it so that nothing holds up the first paint. */
function readBuild(root) {
  const read = file => fs.readFileSync(path.join(root, file), 'utf8');
  const page = read('index.html');
  if (build?.page !== page)
    build = {
      page,
      shell: page.replace(STYLE_SHEET, (_, file) => `<style>${read(file)}</style>`),
    };
  return build;
}

function shortened(text) {
  const letters = [...text.replace(/\s+/g, ' ').trim()];
  return letters.length > DESCRIPTION_LENGTH
    ? `${letters.slice(0, DESCRIPTION_LENGTH - 1).join('')}…`
    : letters.join('');
}

function headOf({ title, description, image, site, url }) {
  const language = currentLanguage();
  const summary = shortened(description);
  const tags = {
    type: 'website',
    site_name: site,
    locale: LOCALES[language],
    url,
    title,
    description: summary,
    image,
  };
  return markup`<title>${title}</title>
<meta name="description" content="${summary}">
${Object.entries(tags).map(
  ([name, value]) => value && markup`<meta property="og:${name}" content="${value}">\n`,
)}`;
}

/** Data, which no browser runs. With no "<" in it, nothing that it holds can end its element. */
const asData = replies =>
  // not-a-message
  `<script type="application/json" id="shared-replies">${JSON.stringify(replies).replaceAll('<', '\\u003c')}</script>`;

/**
 * The page of the build in `root`, with a drawn page over the app, and the `replies` that it was drawn
 * from. mobile/web/takeOver.js is the other half.
 */
export function documentOf(root, page) {
  const { shell } = readBuild(root);
  return shell
    .replace(/<html[^>]*>/, () => markup`<html lang="${currentLanguage()}">`.text)
    .replace(/<title>.*<\/title>/, () => `${headOf(page).text}<style>${STYLE}</style>`)
    .replace(
      '</body>',
      end => `${markup`<div id="shared">${page.body}</div>`.text}${asData(page.replies)}${end}`,
    );
}
