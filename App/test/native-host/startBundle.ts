import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { name as appName } from '../../app.json';
import { createCoreModules } from './createCoreModules';
import type { Device } from './createDevice';
import { createEventLoop } from './createEventLoop';
import { createFileModules } from './createFileModules';
import { createHardwareModules } from './createHardwareModules';
import { createHermesContext } from './createHermesContext';
import { createKeyboard } from './createKeyboard';
import { createNetworkingModule } from './createNetworkingModule';
import { createViewTree } from './createViewTree';

const compileBundle = weakMapMemoize((platform: Device['platform']) => {
  const filename = path.resolve(
    __dirname,
    `../../build/${platform}/index.bundle`,
  );
  return new vm.Script(readFileSync(filename, 'utf8'), { filename });
});

/** Starts the output of `npm run bundle` in a new realm, as a new app process on `device`. */
export function startBundle(device: Device) {
  const context = createHermesContext();
  const eventLoop = createEventLoop();
  const viewTree = createViewTree(eventLoop);
  const keyboard = createKeyboard(viewTree);
  const errorMessages: string[] = [];

  function emitDeviceEvent(name: string, payload?: unknown) {
    eventLoop.scheduleTask(() =>
      context.__rctDeviceEventEmitter.emit(name, payload),
    );
  }

  /** Rejects when the app has reported an uncaught error or called `console.error`. */
  async function advanceTime(durationMs?: number) {
    const taskDurationsMs = await eventLoop.advanceTime(durationMs);
    if (errorMessages.length > 0) {
      throw new Error(
        `The ${device.platform} bundle reported: ${errorMessages.splice(0).join('\n')}`,
      );
    }
    return taskDurationsMs;
  }

  Object.assign(context, eventLoop.timerGlobals, {
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeLoggingHook: () => {},
    nativeFabricUIManager: {
      ...viewTree.uiManager,
      dispatchCommand: keyboard.dispatchCommand,
    },
    nativeModuleProxy: {
      ...createCoreModules(device, eventLoop),
      ...createFileModules(device, eventLoop),
      ...createHardwareModules(device, eventLoop),
      ExceptionsManager: {
        reportException: ({ message }: Error) => errorMessages.push(message),
      },
      NativeDOMCxx: viewTree.domModule,
      Networking: createNetworkingModule(device, emitDeviceEvent),
    },
  });

  context.Date.now = eventLoop.getEpochTime;

  const bundle = compileBundle(device.platform);
  eventLoop.scheduleTask(() => {
    bundle.runInContext(context);
    context.RN$AppRegistry.runApplication(appName, {
      rootTag: viewTree.rootView.tag,
      initialProps: {},
      fabric: true,
    });
  });
  return { viewTree, keyboard, advanceTime, emitDeviceEvent };
}
