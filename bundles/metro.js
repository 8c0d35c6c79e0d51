import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const MOBILE = path.join(import.meta.dirname, '../mobile');
export const MODULES = path.join(MOBILE, '../node_modules');
export const PLATFORMS = ['android', 'ios'];

/** The address that the bundles are built for. The device sends its calls to a test's server. */
export const SERVER_URL = 'https://pelota.example.org';

export const APP = JSON.parse(fs.readFileSync(path.join(MOBILE, 'app.json')));
export const linkTo = screenPath => `${APP.scheme}://${screenPath}`;

export const bundleOf = platform => path.join(MOBILE, `build/${platform}.bundle`);

export const run = (command, words, env) =>
  promisify(execFile)(command, words, {
    cwd: MOBILE,
    env: { ...process.env, ...env },
    maxBuffer: 1e8,
  });

export const reactNative = (words, env) =>
  run(process.execPath, [path.join(MODULES, 'react-native/cli.js'), ...words], env);

export const makeBundle = (platform, file, PELOTA_SERVER_URL) =>
  reactNative(
    [
      ...`bundle --platform ${platform} --dev false --minify false --entry-file index.js`.split(
        ' ',
      ),
      '--bundle-output',
      file,
    ],
    { PELOTA_SERVER_URL },
  );
