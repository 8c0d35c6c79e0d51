// A Vite plugin that keeps parts of the app out of a browser's first download.
import path from 'node:path';
import { normalizePath } from 'vite';

const PART = '\0part/';
const STAND_IN = '\0later/';

const quoted = JSON.stringify;
const filesMark = part => `__FILES_OF_PART_${part}__`;

/** A chunk's file and those that it imports, however indirectly. */
const filesOf = (file, chunks) => [
  file,
  ...chunks[file].imports.flatMap(each => filesOf(each, chunks)),
];

/**
 * Makes a chunk of each of the `parts` (see mobile/web/parts.mjs), whose files are under `folder`.
 * Whoever imports one of their components gets the stand-in that `later`, of the module `runtime`, makes.
 */
export function laterParts(parts, { folder, runtime }) {
  const components = Object.entries(parts).flatMap(([part, kinds]) =>
    Object.entries(kinds).flatMap(([meanwhile, entries]) =>
      entries.map(entry => {
        const [file, name = path.basename(file)] = entry.split(':');
        return { part, meanwhile, name, file: normalizePath(path.join(folder, `${file}.js`)) };
      }),
    ),
  );
  let base;

  return {
    name: 'later-parts',
    enforce: 'pre',
    configResolved({ base: given }) {
      base = given;
    },

    resolveId(source, importer) {
      if (source.startsWith(PART)) return source;
      if (!source.startsWith('.') || !importer) return null;
      const file = normalizePath(path.resolve(importer, '..', `${source}.js`));
      const component = components.find(each => each.file === file);
      return component && STAND_IN + component.name;
    },

    load(id) {
      if (id.startsWith(PART))
        return components
          .filter(({ part }) => id === PART + part)
          .map(({ name, file }) => `export { ${name} } from ${quoted(file)};`)
          .join('\n');
      const component = components.find(({ name }) => id === STAND_IN + name);
      if (!component) return null;
      const { part, name, meanwhile } = component;
      return `import { later } from ${quoted(normalizePath(runtime))};
        export const ${name} = later(
          { name: '${part}', files: ${filesMark(part)}, open: () => import(${quoted(PART + part)}) },
          '${name}',
          '${meanwhile}',
        );`;
    },

    renderChunk(code, chunk, _, { chunks }) {
      const loaded = filesOf(chunk.fileName, chunks);
      const filled = Object.values(chunks)
        .filter(({ facadeModuleId }) => facadeModuleId?.startsWith(PART))
        .reduce((text, { facadeModuleId, fileName }) => {
          const files = [...new Set(filesOf(fileName, chunks))]
            .filter(file => !loaded.includes(file))
            .map(file => base + file);
          return text.replaceAll(filesMark(facadeModuleId.slice(PART.length)), quoted(files));
        }, code);
      return { code: filled, map: null };
    },
  };
}
