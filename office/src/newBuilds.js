const LOOK_MS = 5 * 60000;
const SETTLE_MS = 2000;

/** A build's files are named by their contents. */
const filesOf = page =>
  [...page.querySelectorAll('script[src*="/assets/"], link[rel=stylesheet][href*="/assets/"]')]
    .map(each => each.getAttribute('src') ?? each.getAttribute('href'))
    .join();

/** The files of the server's build. While it is down for the upgrade, there are none. */
const servedFiles = () =>
  fetch(import.meta.env.BASE_URL, { cache: 'no-store' })
    .then(reply => (reply.ok ? reply.text() : ''))
    .then(html => filesOf(new DOMParser().parseFromString(html, 'text/html')))
    .catch(() => '');

/** Gives a function that tells whether loading the page again would interrupt or lose anything. */
function watchWork() {
  let [used, usedAt] = [[], -Infinity];
  function note({ type, target }) {
    const holder = target.closest('form') ?? (type === 'input' && target.closest('input,textarea'));
    used = [...new Set([...used, holder])].filter(each => each?.isConnected);
    usedAt = performance.now();
  }
  for (const event of ['click', 'input', 'keydown'])
    document.addEventListener(event, note, { capture: true });
  return () =>
    performance.now() - usedAt < SETTLE_MS ||
    used.some(each => each.isConnected) ||
    Boolean(document.querySelector('dialog[open], [aria-busy=true]'));
}

/** Moves an open tab to each new build, once no dialog is open and nothing typed is on the page. */
export function followNewBuilds() {
  const ownFiles = filesOf(document);
  const isAtWork = watchWork();
  let waiting;

  async function look() {
    const files = await servedFiles();
    if (!files || files === ownFiles) return;
    if (isAtWork()) lookWhenIdle();
    else location.reload();
  }
  function lookWhenIdle() {
    clearTimeout(waiting);
    waiting = setTimeout(() => (isAtWork() ? lookWhenIdle() : look()), SETTLE_MS);
  }
  setInterval(look, LOOK_MS);
  for (const event of ['focus', 'online']) window.addEventListener(event, look);
}
