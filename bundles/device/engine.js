// One run of the app's process: a bundle, with only Hermes's built-ins and what React Native's host adds.
import fs from 'node:fs';
import vm from 'node:vm';
import scheduler from 'scheduler';
import { keepOnlyHermes } from '../../mobile/testing/hermes.js';
import { shiftDate } from '../../server/testing/fixedTime.js';
import { bundleOf } from '../metro.js';

const WARNING = 2;
const scripts = {};

const scriptOf = platform =>
  (scripts[platform] ??= new vm.Script(fs.readFileSync(bundleOf(platform), 'utf8'), {
    filename: bundleOf(platform),
  }));

export class Engine {
  alive = true;
  global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  #timers = new Map();
  #timerCount = 0;
  /** The timers that came due while they were paused, or null if they run. */
  #held = null;

  /** `onError` hears whatever the app throws or logs as a warning or an error. */
  constructor({ time, onError }) {
    this.onError = onError;
    keepOnlyHermes(this.global);
    if (time) vm.runInContext(`(${shiftDate})`, this.global)(time);
    const stop = id => {
      clearTimeout(this.#timers.get(id));
      this.#timers.delete(id);
    };
    Object.assign(this.global, {
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      HermesInternal: { hasPromise: () => true },
      nativeLoggingHook: (message, level) => level >= WARNING && onError(new Error(message)),
      nativePerformanceNow: () => performance.now(),
      nativeRuntimeScheduler: {
        ...scheduler,
        unstable_scheduleCallback: (priority, task, options) =>
          scheduler.unstable_scheduleCallback(priority, this.#guardedTask(task), options),
      },
      setTimeout: (task, delay, ...given) => this.#startTimer(() => task(...given), delay),
      setInterval: (task, delay, ...given) => this.#startTimer(() => task(...given), delay, true),
      requestAnimationFrame: task => this.#startTimer(() => task(performance.now()), 16),
      clearTimeout: stop,
      clearInterval: stop,
      cancelAnimationFrame: stop,
    });
  }

  /** Runs the app's code, unless its process has ended. */
  enter(work) {
    try {
      return this.alive ? work() : undefined;
    } catch (error) {
      this.onError(error);
      return undefined;
    }
  }

  load(platform) {
    this.enter(() => scriptOf(platform).runInContext(this.global));
  }

  /** Sends one of the device's events, such as "appStateDidChange". */
  emit(name, payload) {
    this.enter(() => this.global.__rctDeviceEventEmitter.emit(name, payload));
  }

  pauseTimers() {
    this.#held ??= [];
  }

  resumeTimers() {
    const due = this.#held ?? [];
    this.#held = null;
    due.forEach(fire => fire());
  }

  kill() {
    this.alive = false;
    this.#timers.forEach(clearTimeout);
  }

  #guardedTask = task => late => {
    const rest = this.enter(() => task(late));
    return typeof rest === 'function' ? this.#guardedTask(rest) : undefined;
  };

  #startTimer(task, delay, repeats, id = ++this.#timerCount) {
    const fire = () => {
      if (this.#held) this.#held.push(fire);
      else if (this.#timers.delete(id)) {
        if (repeats) this.#startTimer(task, delay, repeats, id);
        this.enter(task);
      }
    };
    if (this.alive) this.#timers.set(id, setTimeout(fire, Math.min(delay, 2 ** 31 - 1)));
    return id;
  }
}
