import type { AppLifecycle } from '~/services/AppLifecycle';
import type { NetworkMonitor } from '~/services/NetworkMonitor';
import type { ScreenControl } from '~/services/ScreenControl';
import type { TiltSensor } from '~/services/TiltSensor';

const STANDARD_GRAVITY = 9.80665;

function subscribeToEvents<EventType extends Event>(
  types: string[],
  listener: (event: EventType) => void,
): () => void {
  const controller = new AbortController();
  for (const type of types)
    window.addEventListener(type, listener as EventListener, {
      signal: controller.signal,
      capture: true,
    });
  return () => controller.abort();
}

/** Records a screen effect as an attribute of `<html>`, where tests can read it. */
function setRootAttribute(name: string, value: string): () => void {
  document.documentElement.setAttribute(name, value);
  return () => document.documentElement.removeAttribute(name);
}

const backListeners: (() => void)[] = [];

export const browserLifecycle: AppLifecycle = {
  subscribe: (listener) =>
    subscribeToEvents(['visibilitychange'], () => listener(!document.hidden)),
  /** The Escape key stands in for the Back button. */
  subscribeToBackButton(listener) {
    backListeners.push(listener);
    const unsubscribe = subscribeToEvents<KeyboardEvent>(['keydown'], (event) => {
      if (event.key !== 'Escape' || backListeners.at(-1) !== listener) return;
      event.stopImmediatePropagation();
      listener();
    });
    return () => {
      unsubscribe();
      backListeners.splice(backListeners.indexOf(listener), 1);
    };
  },
};

export const browserNetwork: NetworkMonitor = {
  isOnline: async () => navigator.onLine,
  subscribe: (listener) =>
    subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine)),
  getLocalAddress: async () => (navigator.onLine ? '127.0.0.1' : null),
};

export const browserScreen: ScreenControl = {
  keepAwake: () => setRootAttribute('data-keep-awake', 'true'),
  lockOrientation: (orientation) => setRootAttribute('data-orientation-lock', orientation),
};

export const browserTiltSensor: TiltSensor = {
  subscribe: (listener) =>
    subscribeToEvents<DeviceMotionEvent>(
      ['devicemotion'],
      ({ accelerationIncludingGravity: reaction }) => {
        const toGravity = (component?: number | null): number =>
          -(component ?? 0) / STANDARD_GRAVITY;
        listener({
          x: toGravity(reaction?.x),
          y: toGravity(reaction?.y),
          z: toGravity(reaction?.z),
        });
      },
    ),
};
