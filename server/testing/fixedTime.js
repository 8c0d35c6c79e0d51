/** When the stand-in's clock stands: a Wednesday, 11:00 in Madrid. */
export const FIXED_TIME = '2027-03-10T10:00:00.000Z';

/** Sets Date to run on from `time`, and leaves timers alone. Its source is run in a page or on a device. */
export function shiftDate(time) {
  const RealDate = Date;
  const shift = RealDate.parse(time) - RealDate.now();
  const now = () => RealDate.now() + shift;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given, kind) =>
      Reflect.construct(RealDate, given.length ? given : [now()], kind),
    get: (_, key) => (key === 'now' ? now : RealDate[key]),
  });
}
