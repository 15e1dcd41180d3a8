import type { Device } from './createDevice';
import type { EventLoop } from './createEventLoop';
import { WINDOW_SIZE } from './createViewTree';

const ANIMATED_METHOD_NAMES = [
  'addAnimatedEventToView',
  'connectAnimatedNodes',
  'connectAnimatedNodeToView',
  'createAnimatedNode',
  'disconnectAnimatedNodeFromView',
  'disconnectAnimatedNodes',
  'dropAnimatedNode',
  'finishOperationBatch',
  'getValue',
  'removeAnimatedEventFromView',
  'restoreDefaultValues',
  'setAnimatedNodeValue',
  'startListeningToAnimatedNodeValue',
  'startOperationBatch',
  'stopAnimation',
  'stopListeningToAnimatedNodeValue',
];

/** Returns a module whose methods do nothing. A call to any other method throws. */
export function createNoopModule(...methodNames: string[]) {
  return Object.fromEntries(
    ['addListener', 'removeListeners', ...methodNames].map(name => [
      name,
      () => {},
    ]),
  );
}

export function createConstantsModule(constants: object) {
  return { ...createNoopModule(), ...constants, getConstants: () => constants };
}

/** React Native's own modules. */
export function createCoreModules(device: Device, eventLoop: EventLoop) {
  const metrics = { ...WINDOW_SIZE, scale: 2, fontScale: 1 };
  return {
    AccessibilityInfo: createNoopModule(
      'announceForAccessibility',
      'isReduceMotionEnabled',
    ),
    AccessibilityManager: createNoopModule(
      'announceForAccessibility',
      'getCurrentReduceMotionState',
    ),
    Appearance: { ...createNoopModule(), getColorScheme: () => 'light' },
    AppState: {
      ...createConstantsModule({ initialAppState: 'active' }),
      ...createNoopModule('getCurrentAppState'),
    },
    DeviceEventManager: {
      invokeDefaultBackPressHandler: () => (device.exitCount += 1),
    },
    DeviceInfo: createConstantsModule({
      Dimensions: { window: metrics, screen: metrics },
    }),
    ImageLoader: createNoopModule(),
    IntentAndroid: { getInitialURL: eventLoop.createAsyncMethod(() => null) },
    KeyboardObserver: createNoopModule(),
    LinkingManager: {
      ...createNoopModule(),
      getInitialURL: eventLoop.createAsyncMethod(() => null),
    },
    NativeAnimatedModule: {
      ...createNoopModule(...ANIMATED_METHOD_NAMES),
      startAnimatingNode: (
        _id: number,
        _tag: number,
        _config: object,
        onEnd: (result: object) => void,
      ) => eventLoop.scheduleTask(() => onEnd({ finished: true })),
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: eventLoop.getMonotonicTime },
    // Null selects each flag's default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, { get: () => () => null }),
    PermissionsAndroid: {
      requestPermission: eventLoop.createAsyncMethod(() =>
        device.isPermissionGranted ? 'granted' : 'denied',
      ),
    },
    PlatformConstants: createConstantsModule({
      reactNativeVersion: { major: 0, minor: 89, patch: 1 },
      ...(device.platform === 'android'
        ? { Version: 37 }
        : { osVersion: '26.0', interfaceIdiom: 'phone' }),
    }),
    SourceCode: createConstantsModule({ scriptURL: 'file:///index.bundle' }),
    StatusBarManager: {
      ...createConstantsModule({ HEIGHT: 24 }),
      ...createNoopModule('setHidden', 'setStyle'),
    },
  };
}
