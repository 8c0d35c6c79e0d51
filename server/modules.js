import fs from 'node:fs';

/** The default exports of the files below `folder` (a URL) that match `pattern`, by name. */
export async function importDefaults(folder, pattern) {
  const files = fs.readdirSync(folder, { recursive: true }).filter(file => pattern.test(file));
  const modules = await Promise.all(files.sort().map(file => import(new URL(file, folder))));
  return modules.map(module => module.default);
}
