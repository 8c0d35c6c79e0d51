// Reads the sources for their messages, and for English that is in none.
import fs from 'node:fs';
import path from 'node:path';
import { parse } from '@babel/parser';
import traverse from '@babel/traverse';

const ROOT = path.join(import.meta.dirname, '../..');
const NOT_PRODUCT = /\.test\.js$|(^|\/)(testing|node_modules)\//;

export const APP_SOURCES = ['rules', 'mobile/src'];
export const OFFICE_SOURCES = ['rules', 'office/src'];
export const ALL_SOURCES = [
  ...APP_SOURCES,
  'office/src',
  'server/features',
  'server/http',
  'server/services',
  'server/demo/pages',
];

/** For each function of rules/language.js, the messages in its arguments, as `[node, more]`. */
const MESSAGES_IN = {
  t: ([key]) => [[key]],
  marked: ([key]) => [[key]],
  tn: ([, one, many]) => [[many, { one }]],
  spellDate: ([, pattern]) => [[pattern, { suffix: '|date pattern' }]],
  messages: ([{ properties }]) => properties.map(({ value }) => [value]),
  headed: ([{ properties }]) =>
    properties.filter(each => each.key && !each.computed).map(({ key }) => [key, { bare: true }]),
};
const BUILT_IN = ['{{count}}th', 'Sun Mon Tue Wed Thu Fri Sat'];
const AT_ONCE = ['t', 'tn', 'spellDate', 'ordinal'];

const LOOKS_ENGLISH =
  /(^|[\s(“"])[A-Z][a-z]+(?![\w-]*[A-Z])\b|\b[a-z]{2,}[,.:]? [a-z]{2,}\b|[a-z]{2,}:? \$|\$ [a-z]+\b/;
/** A colon or semicolon, which rules/text/punctuation.js spaces as the language does. */
const PUNCTUATED = /(^|[$)])[:;]\s|\$:$/;
const NAMES_A_FILE = /[a-z][-$]*\.(csv|pdf)$/;
/** Text for programs and their makers. */
const CODE_CALLS =
  /^(navigate|push|replace|popTo|Error|StartError|warn|error|select|selectFrom|\w+Join|orderBy|where|header)$/;
const CODE_FIELDS = /^(route|summary|screen|Authorization|className|fontFamily|weight|testID)$/;
const CODE_TEXT = /^(GET|POST|PUT|PATCH|DELETE|Bearer) /;
const EXCUSE = 'not-a-message';

const nameOf = node => node?.property?.name ?? node?.name?.name ?? node?.name ?? node?.value;

function isForPrograms(text) {
  const isNamed = (field, pattern) => each => pattern.test(nameOf(each.node[field]) ?? '');
  const holder = text.findParent(
    each => !/^(Conditional|Logical|Array)Expression|Container$/.test(each.type),
  );
  return (
    /Import|Export|TaggedTemplate/.test(holder.type) ||
    isNamed('callee', CODE_CALLS)(holder) ||
    isNamed(holder.isJSXAttribute() ? 'name' : 'key', CODE_FIELDS)(holder) ||
    Boolean(
      text.find(each => each.node.leadingComments?.some(({ value }) => value.includes(EXCUSE))),
    )
  );
}

function scanFile(file, { keys, faults }) {
  const source = fs.readFileSync(path.join(ROOT, file), 'utf8');
  const report = (node, fault) => faults.push(`${file}:${node.loc.start.line} ${fault}`);
  const worded = new Set();

  function CallExpression(call) {
    const { callee, arguments: given } = call.node;
    if (!/language(\.js)?$/.test(call.scope.getBinding(callee.name)?.path.parent.source?.value))
      return;
    if (AT_ONCE.includes(callee.name) && !call.getFunctionParent())
      report(callee, 'is worded before a language is chosen');
    for (const [node, { one, bare, suffix = '' } = {}] of MESSAGES_IN[callee.name]?.(given) ?? []) {
      if (node?.type !== 'StringLiteral' && !bare) continue;
      const key = nameOf(node) + suffix;
      worded.add(node).add(one);
      keys.set(key, { file, ...keys.get(key), ...(one && { one: one.value }) });
      const values = given[one ? 3 : 1] ?? { properties: [] };
      const names = values.properties?.map(each => nameOf(each.key));
      for (const [, name] of key.matchAll(/{{(\w+)}}/g))
        if (names?.every(Boolean) && !names.includes(name) && !(one && name === 'count'))
          report(node, `gives no value for {{${name}}}`);
    }
  }

  const check = (wordsOf, pattern) => text => {
    const typed = wordsOf(text.node);
    const words = typed.trim();
    if (
      (pattern.test(words) || PUNCTUATED.test(typed) || NAMES_A_FILE.test(words)) &&
      !worded.has(text.node) &&
      !CODE_TEXT.test(words) &&
      !isForPrograms(text)
    )
      report(text.node, `is in no message: ${words.replace(/\s+/g, ' ')}`);
  };
  const isExcused = source.startsWith(`// ${EXCUSE}`);
  traverse.default(parse(source, { sourceType: 'module', plugins: ['jsx'] }), {
    CallExpression,
    ...(!isExcused && {
      StringLiteral: check(node => node.value, LOOKS_ENGLISH),
      TemplateLiteral: check(
        node => node.quasis.map(each => each.value.raw).join('$'),
        LOOKS_ENGLISH,
      ),
      JSXText: check(node => node.value, /\p{L}/u),
    }),
  });
}

/** Gives the `keys`, each mapped to a `file` that uses it and any singular form `one`, and the `faults`. */
export function scan(folders) {
  const found = {
    keys: new Map(BUILT_IN.map(key => [key, { file: 'rules/language.js' }])),
    faults: [],
  };
  for (const folder of folders)
    for (const name of fs.readdirSync(path.join(ROOT, folder), { recursive: true }).sort()) {
      const file = path.posix.join(folder, ...name.split(path.sep));
      if (/\.jsx?$/.test(file) && !NOT_PRODUCT.test(file)) scanFile(file, found);
    }
  return found;
}

/** The message that an entry of a catalogue is a form of. */
export const keyOfEntry = entry => entry.replace(/_(ordinal_)?(one|two|few)$/, '');

export const readCatalogue = language =>
  JSON.parse(fs.readFileSync(path.join(ROOT, `rules/languages/${language}.json`), 'utf8'));
