import { createVector } from '../vectorMath';

/** Returns [x, y, z] for a point of the movement plane, where `up` is up on the default camera's screen. */
export function inPlane(dimension, right, up, height = 0) {
  return dimension === '2d' ? [right, up, 0] : [right, height, -up || 0];
}

export function pushStick({ game }, x, y = 0, action = 'move') {
  game.input.enqueue({ type: 'stick', action, x, y });
}

/** Holds a button action for `frameCount` frames. */
export function pressButton({ game, step }, action, frameCount = 1) {
  game.input.enqueue({ type: 'button', action, isDown: true });
  step(frameCount);
  game.input.enqueue({ type: 'button', action, isDown: false });
}

/** Sends a pointer event at the screen position of a world point, and steps once. */
export function touch({ game, step }, phase, point, id = 0) {
  const { x, y } = game.cameraView.projectPoint(createVector(...point), createVector());
  game.input.enqueue({ type: 'pointer', phase, id, x, y });
  step();
}

/** The offsets are in screen pixels, with y down. */
export function swipe({ game, step }, offsetX, offsetY) {
  game.input.pressPointer(0, 450, 800);
  game.input.movePointer(0, 450 + offsetX, 800 + offsetY);
  step();
  game.input.releasePointer(0, 450 + offsetX, 800 + offsetY);
}
