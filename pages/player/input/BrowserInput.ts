import type { Game } from '@glowsmith/engine/runtime/Game';

/** The buttons of the standard gamepad layout. */
const GAMEPAD_BUTTON_COUNT = 17;
const SCROLLING_KEYS = new Set(['Space', 'ArrowUp', 'ArrowDown', 'ArrowLeft', 'ArrowRight']);

function isConnected(gamepad: Gamepad | null): boolean {
  return gamepad?.connected ?? false;
}

/** Forwards the page's touches, keys, gamepad and tilt to the running game. */
export class BrowserInput {
  private hasGamepad = false;

  constructor(private readonly getGame: () => Game | null) {
    const surface = document.documentElement;
    surface.addEventListener('pointerdown', (event) => {
      surface.setPointerCapture(event.pointerId);
      getGame()?.input.pressPointer(event.pointerId, event.clientX, event.clientY);
    });
    surface.addEventListener('pointermove', (event) => {
      if (event.buttons !== 0)
        getGame()?.input.movePointer(event.pointerId, event.clientX, event.clientY);
    });
    surface.addEventListener('pointerup', (event) =>
      getGame()?.input.releasePointer(event.pointerId, event.clientX, event.clientY),
    );
    surface.addEventListener('pointercancel', (event) =>
      getGame()?.input.cancelPointer(event.pointerId),
    );
    surface.addEventListener('contextmenu', (event) => event.preventDefault());
    window.addEventListener('keydown', (event) => this.handleKey(event, true));
    window.addEventListener('keyup', (event) => this.handleKey(event, false));
    // A key that is released while another window has the focus sends no event.
    window.addEventListener('blur', () => getGame()?.input.releaseAll());
    window.addEventListener('gamepadconnected', () => (this.hasGamepad = true));
  }

  /** Gamepads send no events, so call this before each frame. */
  pollGamepad(): void {
    const input = this.getGame()?.input;
    if (!input || !this.hasGamepad) return;
    const gamepad = navigator.getGamepads().find(isConnected);
    // The poll after a disconnection releases everything.
    this.hasGamepad = !!gamepad;
    for (let index = 0; index < GAMEPAD_BUTTON_COUNT; index += 1)
      input.setGamepadButton(index, gamepad?.buttons[index]?.pressed ?? false);
    for (let index = 0; index < 2; index += 1)
      input.setGamepadStick(
        index,
        gamepad?.axes[2 * index] ?? 0,
        -(gamepad?.axes[2 * index + 1] ?? 0),
      );
  }

  /** Takes the direction of gravity in g, on the axes of the device held in portrait. */
  setGravity(x: number, y: number): void {
    // iOS before 16.4 has only the deprecated property.
    const angle = ((screen.orientation?.angle ?? window.orientation) * Math.PI) / 180;
    this.getGame()?.input.setTilt(
      x * Math.cos(angle) - y * Math.sin(angle),
      x * Math.sin(angle) + y * Math.cos(angle),
    );
  }

  private handleKey(event: KeyboardEvent, isDown: boolean): void {
    if (event.target instanceof HTMLInputElement) return;
    if (SCROLLING_KEYS.has(event.code)) event.preventDefault();
    if (event.repeat) return;
    this.getGame()?.input.setKey(event.code, isDown);
    if (isDown && event.code === 'Escape') this.getGame()?.notifyAppEvent('back');
  }
}
