import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

const QUIET = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

/** The installed Chromium, or the one that CHROMIUM names. `textScale` is its font size setting. */
export const launchBrowser = ({ textScale = 1 } = {}) =>
  chromium.launch({
    executablePath: process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim(),
    args: [...QUIET, `--blink-settings=defaultFontSize=${16 * textScale}`],
  });
