import { registerSW } from 'virtual:pwa-register';

const LOOK_MS = 15 * 60000;
const SETTLE_MS = 1000;

const holdsText = () => [...document.querySelectorAll('input, textarea')].some(each => each.value);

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
export function followNewBuilds() {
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

  registerSW({
    onRegisteredSW: (_, registration) => registration && lookOften(registration),
    onNeedReload: reloadWhenIdle,
  });
}
