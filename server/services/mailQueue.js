// The one queue of outgoing mail. What is due is stored by its sources, so a restart loses none.
import PQueue from 'p-queue';

const MINUTE_MS = 60000;
const LONGEST_PAUSE_MS = 15 * MINUTE_MS;
const LOOK_MS = 10000;
/** A mail that takes longer than `timeout` goes on, but gives its place to the next. */
const SENDING = { concurrency: 4, timeout: 1000, throwOnTimeout: false };

export const GIVE_UP_MS = 3 * 24 * 3600000;

/** How long until a mail that has `waited` so long is tried again. */
export const pauseAfter = (waited, least = MINUTE_MS) =>
  Math.min(Math.max(least, waited / 4), LONGEST_PAUSE_MS);

/**
 * Gives `follow(source)`, which keeps sending a source's mail, and gives its `deliver()` and `stop()`.
 *
 * A source's `listDue()` gives its mails as `{id, priority}`, and `send(mail)` claims and sends one, or
 * throws to have it tried again. At most `atOnce` of them are under way, so that the other places
 * stay free. Its `name` is for the log.
 */
export function openMailQueue(log) {
  const queue = new PQueue(SENDING);

  return function follow({ name, listDue, send, atOnce = Infinity }) {
    const [own, underway] = [new PQueue({ concurrency: atOnce }), new Map()];
    let [stopped, looking] = [false, Promise.resolve()];
    const warn = error =>
      log.warn(`${name} was not sent, and will be tried again: ${error.message}`);

    async function enqueue(mail) {
      let sending;
      await queue.add(async () => (sending = stopped || send(mail).catch(warn)), {
        priority: mail.priority,
      });
      await sending;
      underway.delete(mail.id);
    }

    async function queueDue() {
      for (const mail of await listDue())
        if (!underway.has(mail.id))
          underway.set(
            mail.id,
            own.add(() => enqueue(mail)),
          );
    }

    const settled = () => looking.then(() => Promise.all(underway.values()));
    function deliver() {
      looking = looking.then(() => stopped || queueDue()).catch(warn);
      return settled();
    }
    const timer = setInterval(deliver, LOOK_MS).unref();
    return {
      deliver,
      stop() {
        stopped = true;
        clearInterval(timer);
        return settled();
      },
    };
  };
}
