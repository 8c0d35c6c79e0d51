// Fabric's side of the screen: it keeps the tree that React commits, lays it out, and sends it events.
import { layOut } from './layout.js';

const PRIORITIES = {
  unstable_DefaultEventPriority: 0,
  unstable_DiscreteEventPriority: 1,
  unstable_ContinuousEventPriority: 2,
  unstable_IdleEventPriority: 3,
};

/** A view and all below it, each before its children. */
export function below(view, found = []) {
  found.push(view);
  for (const child of view.children) below(child, found);
  return found;
}

export const above = view => (view.parent ? [view.parent, ...above(view.parent)] : []);

/** Only a Text can hold text. A browser lets it pass elsewhere, and a phone does not. */
const looseText = node =>
  node.type === 'RCTRawText'
    ? [node.props.text]
    : (node.type === 'RCTText' ? [] : node.children).flatMap(looseText);

export class Surface {
  /** How far each scroll view is scrolled, by its tag. */
  offsets = new Map();
  #nodes = [];
  #root = null;
  #told = new Map();
  #priority = PRIORITIES.unstable_DefaultEventPriority;
  #handler;

  constructor(engine, screen) {
    Object.assign(this, { engine, screen });
    const clone = (node, children, props) => ({
      ...node,
      props: props ? { ...node.props, ...props } : node.props,
      children: [...children],
    });
    engine.global.__nativeComponentRegistry__hasComponent = () => true;
    engine.global.nativeFabricUIManager = {
      ...PRIORITIES,
      unstable_getCurrentEventPriority: () => this.#priority,
      registerEventHandler: handler => (this.#handler = handler),
      createNode: (tag, type, _, props, handle) => ({
        tag,
        type,
        props: { ...props },
        handle,
        children: [],
      }),
      cloneNodeWithNewChildren: node => clone(node, []),
      cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
      cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
      appendChild: (parent, child) => parent.children.push(child),
      createChildSet: () => [],
      appendChildToSet: (set, child) => set.push(child),
      completeRoot: (_, nodes) => this.#commit(nodes),
      findShadowNodeByTag_DEPRECATED: tag => this.#viewOf({ tag }),
      dispatchCommand: (node, name, [x, y]) => name === 'scrollTo' && this.scroll(node, { x, y }),
      setIsJSResponder() {},
    };
  }

  /** The laid out views. Each has `type`, `props`, `parent`, `children` and its `box` on the screen. */
  get root() {
    return (this.#root ??= layOut(this.#nodes, this.screen, this.offsets));
  }

  /** The native module by which the app measures its views. */
  get measurer() {
    const measured = (node, tell) => {
      const view = this.#viewOf(node);
      if (view) tell(view.frame, view.box);
    };
    return {
      linkRootNode: () => ({}),
      isConnected: node => Boolean(this.#viewOf(node)),
      measure: (node, tell) =>
        measured(node, ({ x, y }, box) => tell(x, y, box.width, box.height, box.x, box.y)),
      measureInWindow: (node, tell) =>
        measured(node, (_, box) => tell(box.x, box.y, box.width, box.height)),
    };
  }

  send(view, name, payload = {}) {
    const outer = this.#priority;
    if (name.startsWith('topTouch')) this.#priority = PRIORITIES.unstable_DiscreteEventPriority;
    this.engine.enter(() => this.#handler(view.handle, name, { target: view.tag, ...payload }));
    this.#priority = outer;
  }

  /** Scrolls as near to `{x, y}` as the content goes. */
  scroll(node, { x, y }) {
    const view = this.#viewOf(node);
    if (!view) return;
    const [frame, content] = [view.frame, view.children.at(-1).frame];
    const within = (wanted, size) => Math.max(0, Math.min(wanted, content[size] - frame[size]));
    const contentOffset = { x: within(x, 'width'), y: within(y, 'height') };
    this.offsets.set(view.tag, contentOffset);
    this.#root = null;
    setImmediate(() =>
      this.send(view, 'topScroll', {
        contentOffset,
        contentSize: content,
        layoutMeasurement: frame,
        zoomScale: 1,
      }),
    );
  }

  #viewOf = ({ tag }) => below(this.root).find(view => view.tag === tag);

  #commit(nodes) {
    [this.#nodes, this.#root] = [nodes, null];
    for (const text of nodes.flatMap(looseText))
      this.engine.onError(new Error(`Text outside a Text: "${text}"`));
    setImmediate(() => this.#nodes === nodes && this.#tellFrames());
  }

  #tellFrames() {
    for (const view of below(this.root)) {
      const frame = JSON.stringify(view.frame);
      if (this.#told.get(view.tag) === frame) continue;
      this.#told.set(view.tag, frame);
      if (view.props.onLayout) this.send(view, 'topLayout', { layout: view.frame });
      if (view.type === 'RNCSafeAreaProvider')
        this.send(view, 'topInsetsChange', { insets: this.screen.insets, frame: view.frame });
    }
  }
}
