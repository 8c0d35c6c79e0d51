import { registerSW } from 'virtual:pwa-register';
import { holdsText } from '../src/navigation/later/holdsText';

const LOOK_MS = 15 * 60000;
const SETTLE_MS = 1000;
const GLANCE_MS = 250;
const FIRST_SCREEN_MS = 10000;

const isUsable = () =>
  document.querySelector('[role=heading]') && !document.querySelector('[role=progressbar]');

/** Waits until a screen is drawn with all its reads and fonts, or for long enough. */
async function firstScreen() {
  const end = performance.now() + FIRST_SCREEN_MS;
  while (!isUsable() && performance.now() < end)
    await new Promise(resolve => setTimeout(resolve, GLANCE_MS));
  await document.fonts.ready;
}

function lookOften(registration) {
  // With no signal the look fails, and the next one tries again.
  const look = () => document.hidden || registration.update().catch(() => {});
  setInterval(look, LOOK_MS);
  document.addEventListener('visibilitychange', look);
  window.addEventListener('online', look);
}

/**
 * Keeps the app for use offline, and moves an open tab to each new build. So that nothing is lost,
 * the page loads again only on a screen where nothing has been tapped or typed.
 */
export async function followNewBuilds() {
  let usedScreen;
  for (const event of ['click', 'input'])
    window.addEventListener(event, () => (usedScreen = location.pathname), { capture: true });

  function reloadWhenIdle() {
    const screen = location.pathname;
    setTimeout(() => {
      if (screen === location.pathname && screen !== usedScreen && !holdsText()) location.reload();
      else reloadWhenIdle();
    }, SETTLE_MS);
  }

  // The service worker fetches all the rest, which would slow the first screen.
  await firstScreen();
  registerSW({
    onRegisteredSW: (_, registration) => registration && lookOften(registration),
    onNeedReload: reloadWhenIdle,
  });
}
