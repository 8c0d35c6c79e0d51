const CONTROLS = ['button', 'tab', 'radio', 'link', 'switch'];

/** The app in a touch screen of a phone's size. */
export class Phone {
  /** What the page has thrown. */
  errors = [];

  static async open(browser, url, { width = 390, height = 844, ...options } = {}) {
    const phone = new Phone();
    phone.url = url;
    phone.context = await browser.newContext({
      viewport: { width, height },
      hasTouch: true,
      isMobile: true,
      timezoneId: 'Europe/Madrid',
      locale: 'en-GB',
      ...options,
    });
    phone.context.setDefaultTimeout(20000);
    return phone.openTab();
  }

  /** The same phone, with a new tab in front. */
  async openTab() {
    const tab = Object.assign(new Phone(), this, { page: await this.context.newPage() });
    tab.page.on('pageerror', error => this.errors.push(error));
    tab.devTools = await this.context.newCDPSession(tab.page);
    return tab;
  }

  go(path = '/') {
    return this.page.goto(`${this.url}/app${path}`);
  }

  /** Whatever can be tapped and has this name: a string in full, or a pattern. */
  control(name, within = this.page) {
    return CONTROLS.map(role => within.getByRole(role, { name, exact: true })).reduce((all, one) =>
      all.or(one),
    );
  }

  /** Taps each in turn. Of several with one name, the last is taken, which is that of an open sheet. */
  async tap(...names) {
    for (const name of names) await this.control(name).last().tap();
  }

  /** Two quick taps on one spot of a control, whatever is there for the second. */
  async doubleTap(name) {
    const { x, y, width, height } = await this.control(name).last().boundingBox();
    for (const pause of [120, 120]) {
      await this.page.touchscreen.tap(x + width / 4, y + height / 2);
      await this.page.waitForTimeout(pause);
    }
  }

  field(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  text(words) {
    return this.page.getByText(words).filter({ visible: true });
  }

  async sees(...all) {
    for (const words of all) await this.text(words).first().waitFor();
  }

  /** Moves fingers together, each along its list of `[x, y]` within the element `on`. */
  async touch(on, ...fingers) {
    await on.waitFor();
    const box = await on.boundingBox();
    const send = (type, step) =>
      this.devTools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints:
          step === undefined
            ? []
            : fingers.map((path, id) => ({
                id,
                x: box.x + path[step][0],
                y: box.y + path[step][1],
              })),
      });
    await send('touchStart', 0);
    for (let step = 1; step < fingers[0].length; step++) await send('touchMove', step);
    await send('touchEnd');
  }

  draw(stroke, name = 'Signature pad') {
    return this.touch(this.page.getByRole('img', { name }), stroke);
  }

  async signAndConfirm() {
    await this.draw(
      Array.from({ length: 30 }, (_, i) => [
        40 + i * 7 + 14 * Math.cos(i),
        100 + (50 - i) * Math.sin(i),
      ]),
    );
    await this.tap('Continue', 'Confirm and sign');
  }
}

/** A straight path for `touch`. */
export const line = ([x0, y0], [x1, y1], steps = 12) =>
  Array.from({ length: steps + 1 }, (_, i) => [
    x0 + ((x1 - x0) * i) / steps,
    y0 + ((y1 - y0) * i) / steps,
  ]);
