import { createRequire } from 'node:module';

/** The link scheme that the phone app is built with. */
export const { scheme: appScheme } = createRequire(import.meta.url)('../mobile/app.json');
