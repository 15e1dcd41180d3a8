import type { EventLoop } from './createEventLoop';

export const WINDOW_SIZE = { width: 360, height: 640 };
const LIST_ROW_HEIGHT = 56;
const DEFAULT_PRIORITY = 0;
const DISCRETE_PRIORITY = 1;

type Props = Record<string, unknown>;

/** A native view. Each commit gives it the props and children of its shadow node. */
export interface View {
  tag: number;
  name: string;
  /** React's fiber, to which the view's events go. */
  instanceHandle: unknown;
  props: Props;
  parent: View | null;
  children: View[];
}

/** An immutable revision of a view. */
export interface ShadowNode {
  view: View;
  props: Props;
  children: ShadowNode[];
}

export type ViewTree = ReturnType<typeof createViewTree>;

/** Fabric's native side, without layout: a view fills the window unless it is a list row. */
export function createViewTree(eventLoop: EventLoop) {
  const rootView = createView(1, 'RootView', null);
  const mountedNodes = new WeakMap<View, ShadowNode>();
  const mountListeners: ((view: View) => void)[] = [];
  let handleEvent: (target: unknown, type: string, payload: Props) => void;
  let eventPriority = DEFAULT_PRIORITY;

  function emitEvent(view: View, type: string, payload: Props = {}) {
    emitEvents(view, { [type]: payload });
  }

  /** Delivers the events in one task, as Fabric does with those of one frame. */
  function emitEvents(view: View, payloadsByType: Record<string, Props>) {
    const timeStamp = eventLoop.getMonotonicTime();
    const events = Object.entries(payloadsByType).map(([type, payload]) => ({
      type,
      payload: { target: view.tag, timeStamp, ...payload },
    }));
    eventLoop.scheduleTask(() => {
      eventPriority = DISCRETE_PRIORITY;
      events.forEach(({ type, payload }) =>
        handleEvent(view.instanceHandle, type, payload),
      );
      eventPriority = DEFAULT_PRIORITY;
    });
  }

  function mountNode(node: ShadowNode, parent: View): View {
    const { view } = node;
    const previousNode = mountedNodes.get(view);
    if (previousNode === node) return view;
    mountedNodes.set(view, node);
    view.parent = parent;
    view.props = node.props;
    view.children = node.children.map(child => mountNode(child, view));
    if (!previousNode) {
      if (view.props.onLayout) {
        emitEvent(view, 'topLayout', { layout: getFrame(view) });
      }
      mountListeners.forEach(listener => listener(view));
    }
    return view;
  }

  const uiManager = {
    createNode: (
      tag: number,
      name: string,
      _rootTag: number,
      props: Props | null,
      instanceHandle: unknown,
    ): ShadowNode => ({
      view: createView(tag, name, instanceHandle),
      props: props ?? {},
      children: [],
    }),
    cloneNodeWithNewChildren: (node: ShadowNode) => cloneNode(node, {}, []),
    cloneNodeWithNewProps: (node: ShadowNode, props: Props) =>
      cloneNode(node, props, node.children),
    cloneNodeWithNewChildrenAndProps: (node: ShadowNode, props: Props) =>
      cloneNode(node, props, []),
    appendChild: (parent: ShadowNode, child: ShadowNode) =>
      parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes: ShadowNode[], child: ShadowNode) =>
      nodes.push(child),
    completeRoot(_rootTag: number, nodes: ShadowNode[]) {
      eventLoop.runOnUiThread(() => {
        rootView.children = nodes.map(node => mountNode(node, rootView));
      });
    },
    registerEventHandler(handler: typeof handleEvent) {
      handleEvent = handler;
    },
    unstable_DiscreteEventPriority: DISCRETE_PRIORITY,
    unstable_getCurrentEventPriority: () => eventPriority,
  };

  const domModule = {
    linkRootNode(_rootTag: number, instanceHandle: unknown) {
      rootView.instanceHandle = instanceHandle;
      return { view: rootView };
    },
    // The document's own reference is the root tag, which has no `view`.
    getParentNode: (node: Partial<ShadowNode>) =>
      node.view?.parent?.instanceHandle,
    measure: reportFrame,
    measureInWindow: reportFrame,
    measureLayout: (
      node: ShadowNode,
      _ancestor: ShadowNode,
      _onFail: unknown,
      onSuccess: () => void,
    ) => reportFrame(node, onSuccess),
    setNativeProps: () => {},
  };

  return {
    rootView,
    uiManager,
    domModule,
    mountListeners,
    emitEvent,
    emitEvents,
  };
}

/** Returns `view` and its descendants, without covered screens and other hidden views. */
export function listVisibleViews(view: View): View[] {
  const isHidden =
    view.props.display === 'none' ||
    view.props.accessibilityElementsHidden === true ||
    view.props.importantForAccessibility === 'no-hide-descendants';
  const children =
    view.name === 'RNSScreenStack' ? view.children.slice(-1) : view.children;
  return isHidden ? [] : [view, ...children.flatMap(listVisibleViews)];
}

function createView(tag: number, name: string, instanceHandle: unknown): View {
  return { tag, name, instanceHandle, props: {}, parent: null, children: [] };
}

function cloneNode(
  node: ShadowNode,
  changedProps: Props,
  children: ShadowNode[],
): ShadowNode {
  return {
    view: node.view,
    props: { ...node.props, ...changedProps },
    children,
  };
}

/** FlashList positions its rows absolutely, and renders as many as fit. */
function getFrame({ props }: View) {
  const height =
    props.position === 'absolute' ? LIST_ROW_HEIGHT : WINDOW_SIZE.height;
  return { x: 0, y: 0, width: WINDOW_SIZE.width, height };
}

function reportFrame(
  { view }: ShadowNode,
  onMeasure: (...frame: number[]) => void,
) {
  const { x, y, width, height } = getFrame(view);
  onMeasure(x, y, width, height, x, y);
}
