import { holders, isControl, nameOf, overlap, roleOf, shownBox } from './device/sight.js';
import { below } from './device/surface.js';

const THUMB = 44;
/** Yoga rounds to the screen's pixels. */
const ROUNDING = 0.7;

const size = ({ width, height }) => `${Math.round(width)}×${Math.round(height)}`;
const isWithin = (part, box) =>
  ['width', 'height'].every(side => part[side] > box[side] - ROUNDING);
const hasArea = box => box.width > ROUNDING && box.height > ROUNDING;

const isKey = view => isControl(view) || roleOf(view) === 'img';

/** A strip of tabs or rounds runs off the side of the screen, to be swiped. */
const isInStrip = view =>
  holders(view).some(({ props }) => props.overflow === 'scroll' && props.flexDirection === 'row');

/** What is wrong with the keys in front, and with whatever else has one of the labels `alsoWhole`. */
export function keyFaults(phone, alsoWhole = /^$/) {
  const { width, height, insets } = phone;
  const safe = { x: 0, y: insets.top, width, height: height - insets.top - insets.bottom };
  const shown = view => overlap(shownBox(view), safe);
  const isInBracket = view => holders(view).some(({ props }) => props.testID === 'bracket-window');
  const keys = phone.views
    .filter(view => isKey(view) || alsoWhole.test(view.props.accessibilityLabel ?? ' '))
    .filter(view => hasArea(shown(view)) || !isInBracket(view));

  return keys.flatMap((key, index) => {
    const whole = isInStrip(key) ? { ...key.box, width: 0 } : key.box;
    const spills = below(key).filter(
      ({ text, box }) => text && !isWithin(overlap(box, key.box), box),
    );
    const covered = keys
      .slice(0, index)
      .filter(other => [key, other].every(isKey) && hasArea(overlap(shown(key), shown(other))));
    return [
      !isWithin(shown(key), whole) && `is cut to ${size(shown(key))} of ${size(key.box)}`,
      isControl(key) &&
        !isWithin(key.box, { width: THUMB, height: THUMB }) &&
        `is only ${size(key.box)}`,
      ...spills.map(({ text }) => `does not hold "${text}"`),
      ...covered.map(other => `overlaps ${nameOf(other)}`),
    ]
      .filter(Boolean)
      .map(fault => `${nameOf(key)} ${fault}`);
  });
}
