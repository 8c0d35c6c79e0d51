// Makes both platforms' release bundles, as Gradle and Xcode would, for the tests beside this file.
import fs from 'node:fs';
import path from 'node:path';
import { PLATFORMS, SERVER_URL, bundleOf, makeBundle } from './metro.js';

for (const platform of PLATFORMS) {
  fs.mkdirSync(path.dirname(bundleOf(platform)), { recursive: true });
  await makeBundle(platform, bundleOf(platform), SERVER_URL);
}
