// Lays Fabric's nodes out with Yoga, set up as React Native sets it up.
import Yoga, { Align, Display, Edge, Errata, FlexDirection, Gutter } from 'yoga-layout';
import { Justify, MeasureMode, Overflow, PositionType, Wrap } from 'yoga-layout';
import { measureText } from './text.js';

const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(3);

function chosen(setter, choices) {
  const byName = new Map(Object.entries(choices).map(([name, code]) => [name.toLowerCase(), code]));
  return (node, value) => node[setter](byName.get(value.replace('-', '')));
}
function plain(name) {
  const setter = `set${name[0].toUpperCase()}${name.slice(1)}`;
  return [name, (node, value) => node[setter](value)];
}
const atEdge = (name, setter, edge) => [name, (node, value) => node[setter](Edge[edge], value)];
const SIDES = ['Left', 'Top', 'Right', 'Bottom', 'Start', 'End'];

const STYLES = Object.fromEntries([
  ...'flex flexGrow flexShrink flexBasis aspectRatio'.split(' ').map(plain),
  ...'width height minWidth minHeight maxWidth maxHeight'.split(' ').map(plain),
  ...['', 'Horizontal', 'Vertical', ...SIDES].flatMap(edge => [
    atEdge(`margin${edge}`, 'setMargin', edge || 'All'),
    atEdge(`padding${edge}`, 'setPadding', edge || 'All'),
    atEdge(`border${edge}Width`, 'setBorder', edge || 'All'),
  ]),
  ...SIDES.map(edge => atEdge(edge.toLowerCase(), 'setPosition', edge)),
  ...Object.entries({ gap: 'All', rowGap: 'Row', columnGap: 'Column' }).map(([name, gutter]) => [
    name,
    (node, value) => node.setGap(Gutter[gutter], value),
  ]),
  ['alignContent', chosen('setAlignContent', Align)],
  ['alignItems', chosen('setAlignItems', Align)],
  ['alignSelf', chosen('setAlignSelf', Align)],
  ['display', chosen('setDisplay', Display)],
  ['flexDirection', chosen('setFlexDirection', FlexDirection)],
  ['flexWrap', chosen('setFlexWrap', Wrap)],
  ['justifyContent', chosen('setJustifyContent', Justify)],
  ['overflow', chosen('setOverflow', Overflow)],
  ['position', chosen('setPositionType', PositionType)],
]);

export const isModal = ({ type }) => type === 'RCTModalHostView';
export const isScroller = ({ type }) => /ScrollView$/.test(type);
const isField = ({ type }) => /TextInput/.test(type);

const textIn = node => node.props.text ?? node.children.map(textIn).join('');

/** What the platform's own views decide, over their styles. */
function nativeStyle(node, { width, height }) {
  if (isModal(node)) return { width, height };
  return /Switch$/.test(node.type) ? { width: 51, height: 31 } : {};
}

/** A stack shows its last screen, and tabs the active one. */
function shownChildren({ type, children }) {
  if (type === 'RNSScreenStack') return children.slice(-1);
  return children.filter(({ props }) => props.display !== 'none' && props.activityState !== 0);
}

function build(node, parent, screen) {
  const view = { ...node, parent, yoga: Yoga.Node.create(config), children: [] };
  for (const style of [node.props, nativeStyle(node, screen)])
    for (const name in style) if (style[name] !== null) STYLES[name]?.(view.yoga, style[name]);
  if (node.type === 'RCTText' || isField(node)) {
    view.text = textIn(node);
    view.yoga.setMeasureFunc((width, mode) =>
      measureText(view, mode === MeasureMode.Undefined ? Infinity : width, screen.platform),
    );
  } else if (!node.type.startsWith('RNSVG')) {
    view.children = shownChildren(node).map(child => build(child, view, screen));
    view.children.forEach((child, index) => view.yoga.insertChild(child.yoga, index));
  }
  return view;
}

/** A box after the moves and scalings in its view's `transform`. */
function transformed(box, { transform, transformOrigin }) {
  const origin = ['width', 'height'].map((size, axis) => {
    const given = transformOrigin?.[axis] ?? '50%';
    return typeof given === 'string' ? (box[size] * parseFloat(given)) / 100 : given * box.scale;
  });
  return (transform ?? []).reduce(
    ({ x, y, width, height, scale }, { translateX = 0, translateY = 0, scale: by = 1 }) => ({
      x: x + translateX * scale + origin[0] * (1 - by),
      y: y + translateY * scale + origin[1] * (1 - by),
      width: width * by,
      height: height * by,
      scale: scale * by,
    }),
    box,
  );
}

function place(view, outer, offsets) {
  const { left, top, width, height } = view.yoga.getComputedLayout();
  view.frame = { x: left, y: top, width, height };
  const { x, y, scale } = outer;
  view.box = transformed(
    isModal(view)
      ? { x: 0, y: 0, width, height, scale: 1 }
      : {
          x: x + left * scale,
          y: y + top * scale,
          width: width * scale,
          height: height * scale,
          scale,
        },
    view.props,
  );
  const offset = offsets.get(view.tag) ?? { x: 0, y: 0 };
  const inner = { ...view.box, x: view.box.x - offset.x, y: view.box.y - offset.y };
  for (const child of view.children) place(child, inner, offsets);
}

/** Gives the root view. Each view has its `frame` within its parent, and its `box` on the screen. */
export function layOut(nodes, screen, offsets) {
  const root = build({ type: 'Root', props: {}, children: nodes }, null, screen);
  root.yoga.calculateLayout(screen.width, screen.height);
  place(root, { x: 0, y: 0, scale: 1 }, offsets);
  root.yoga.freeRecursive();
  return root;
}
