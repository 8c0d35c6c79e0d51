/** Set when the app is built. A release build refuses to go without it: see metro.config.js. */
export const SERVER_URL = (process.env.PELOTA_SERVER_URL || 'http://localhost:3000').replace(
  /\/+$/,
  '',
);

/** The path that every screen's link begins with. */
export const LINK_ROOT = undefined;
