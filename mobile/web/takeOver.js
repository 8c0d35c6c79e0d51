// A shared link's first HTML covers the app with a drawing of its screen: see sharedPages on the server.
import { displayName } from '../app.json';
import { http } from '../src/services/server';

/** How long a list that is drawn in batches is given to fill the screen. */
const FILLING_MS = 700;

const nextFrame = () => new Promise(requestAnimationFrame);

const shown = (root, selector) =>
  [...root.querySelectorAll(selector)].filter(each => each.getClientRects().length);

/** Whether the app shows something, and no skeleton. A failure counts, since it says what to do. */
const isDrawn = root => root.innerText.trim() && !shown(root, '[role=progressbar]').length;

function isInView(element) {
  const { top, bottom } = element.getBoundingClientRect();
  return bottom > 0 && top < window.innerHeight;
}

/** Scrolls the app's list as far as the reader has scrolled the drawing. Gives whether it holds all that they see. */
function catchUp(root) {
  const drawn = document.getElementById('shared-scroller');
  const list = shown(root, '[tabindex="0"]').find(
    each => getComputedStyle(each).overflowY === 'auto',
  );
  if (!list) return true;
  list.scrollTop = drawn.scrollTop;
  const held = list.textContent;
  return shown(drawn, 'p')
    .filter(isInView)
    .every(each => held.includes(each.textContent));
}

/**
 * Answers the app's reads with the replies that the drawing was made from, until the function that it
 * gives is called. A result signed since is not missed: a screen reads again once its poll begins.
 */
function lendReplies() {
  const replies = JSON.parse(document.getElementById('shared-replies').textContent);
  const lending = http.interceptors.request.use(request => {
    const data = replies[http.getUri({ ...request, baseURL: '' })];
    return data ? { ...request, adapter: async () => ({ status: 200, data }) } : request;
  });
  return () => http.interceptors.request.eject(lending);
}

/** Removes the drawing, if the page came with one, once the app in `root` has the same screen under it. */
export async function takeOverSharedPage(root) {
  const drawing = document.getElementById('shared');
  if (!drawing) return;
  const stopLending = lendReplies();
  while (!isDrawn(root)) await nextFrame();
  const latest = performance.now() + FILLING_MS;
  // What measures itself, as a bracket does, is drawn a frame later.
  do await nextFrame();
  while (!isDrawn(root) || (!catchUp(root) && performance.now() < latest));
  drawing.remove();
  stopLending();
  document.title = displayName;
}
