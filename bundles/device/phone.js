import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { linkTo } from '../metro.js';
import { Device } from './device.js';
import { isScroller } from './layout.js';
import { holders, inFront, isControl, nameOf, roleOf, shownBox, viewAt } from './sight.js';

const PATIENCE_MS = 20000;

const matches = (words, wanted) =>
  wanted instanceof RegExp ? wanted.test(words) : words === wanted;

/** A device in a user's hands. Wherever a name is asked for, it is a string in full or a pattern. */
export class Phone extends Device {
  /** A phone that is switched off with the test `t`, which fails if its app has erred. */
  static open(t, options) {
    const phone = new Phone(options);
    t.after(() => phone.kill());
    t.after(() => phone.check());
    return phone;
  }

  check() {
    if (this.errors.length) throw this.errors[0];
  }

  get views() {
    return inFront(this.surface.root);
  }

  /** The native view of the stack's top screen, whose `screenId` begins with its route's name. */
  get topScreen() {
    return this.views.find(view => view.props.screenId);
  }

  /** All that is shown or spoken. */
  get words() {
    return this.views.flatMap(view => [view.text, view.props.accessibilityLabel]).filter(Boolean);
  }

  controls(name = /(?:)/) {
    return this.views.filter(view => isControl(view) && matches(nameOf(view), name));
  }

  /** Gives what `look` finds, once it does. */
  async until(look, wanted = look) {
    for (const end = Date.now() + PATIENCE_MS; Date.now() < end; await sleep(15)) {
      this.check();
      const found = await look();
      if (found) return found;
    }
    return assert.fail(`Waited in vain for ${wanted}. The screen has: ${this.words.join(' | ')}`);
  }

  async sees(...all) {
    for (const wanted of all)
      await this.until(() => this.words.some(words => matches(words, wanted)), wanted);
  }

  /** Waits until nothing is loading, and the screen has stopped changing. */
  async settle() {
    let [last, since] = [];
    await this.until(() => {
      const { root } = this.surface;
      if (this.calling || root !== last) [last, since] = [root, Date.now()];
      return Date.now() - since > 60 && !this.views.some(view => roleOf(view) === 'progressbar');
    }, 'the screen to settle');
  }

  /** Follows a link to one of the app's screens. */
  go(path) {
    this.openLink(linkTo(path));
  }

  /** Moves a finger through points of the screen. The view under the first gets all its events. */
  async touch([first, ...rest]) {
    const view = viewAt(this.surface.root, first);
    const send = (name, [pageX, pageY]) => {
      const touch = {
        identifier: 0,
        target: view.tag,
        timestamp: performance.now(),
        pageX,
        pageY,
        locationX: pageX - view.box.x,
        locationY: pageY - view.box.y,
      };
      const touches = name === 'topTouchEnd' ? [] : [touch];
      this.surface.send(view, name, { ...touch, touches, changedTouches: [touch] });
      return sleep(1);
    };
    await send('topTouchStart', first);
    for (const point of rest) await send('topTouchMove', point);
    await send('topTouchEnd', rest.at(-1) ?? first);
  }

  /** Taps each in turn, once it can be, after scrolling to it if it is not all in view. */
  async tap(...names) {
    for (const name of names) {
      const find = () => this.controls(name).find(view => !view.props.accessibilityState?.disabled);
      const { x, y, width, height } = await this.until(() => {
        const view = find();
        if (view) this.#scrollTo(view);
        return view && shownBox(find());
      }, name);
      await this.touch([[x + width / 2, y + height / 2]]);
    }
  }

  /** Draws through points within the view that has a label. */
  async draw(label, points) {
    await this.settle();
    const { box } = await this.labelled(label);
    await this.touch(points.map(([x, y]) => [box.x + x, box.y + y]));
  }

  async type(label, text) {
    this.surface.send(await this.labelled(label), 'topChange', { text, eventCount: 1 });
  }

  labelled(label) {
    const isIt = ({ props }) => matches(props.accessibilityLabel ?? '', label);
    return this.until(() => this.views.find(isIt), label);
  }

  #scrollTo(view) {
    for (const scroller of holders(view).filter(isScroller)) {
      const offset = this.surface.offsets.get(scroller.tag) ?? { x: 0, y: 0 };
      const [x, y] = Object.entries({ x: 'width', y: 'height' }).map(([axis, size]) => {
        const start = view.box[axis] - scroller.box[axis];
        return Math.min(start, Math.max(0, start + view.box[size] - scroller.box[size]));
      });
      if (x || y) this.surface.scroll(scroller, { x: offset.x + x, y: offset.y + y });
    }
  }
}
