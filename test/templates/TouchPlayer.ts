import type { Game } from '@glowsmith/engine/runtime/Game';
import type { ReplayEvent } from '@glowsmith/engine/runtime/input/inputEvents';

const FINGER_IDS = { tap: 0, stick: 1, button: 2 };

/** Plays a game with touches alone, and records them. */
export class TouchPlayer {
  readonly events: ReplayEvent[] = [];
  private readonly lastTouches = new Map<number, { x: number; y: number }>();

  constructor(readonly game: Game) {}

  findEntity(tag: string) {
    return this.game.world.tags.findFirst(tag);
  }

  listPositions(tag: string) {
    return this.game.world.tags
      .listActive(tag)
      .map((entity) => entity.getPosition({ x: 0, y: 0, z: 0 }));
  }

  findWidget(matches: (props) => boolean) {
    this.game.interfaceLayer.refreshLayout();
    return this.game.interfaceLayer.widgets.find(
      ({ entity }) => entity.isShown && matches(entity.props),
    );
  }

  /** Presses or moves a finger. A `point` of null lifts it. */
  touch(finger: keyof typeof FINGER_IDS, point: { x: number; y: number } | null): void {
    const id = FINGER_IDS[finger];
    const last = this.lastTouches.get(id);
    const next = point && { x: Math.round(point.x), y: Math.round(point.y) };
    if (next?.x === last?.x && next?.y === last?.y) return;
    const phase = !next ? 'release' : last ? 'move' : 'press';
    const event = { type: 'pointer', phase, id, ...(next ?? last) } as const;
    if (next) this.lastTouches.set(id, next);
    else this.lastTouches.delete(id);
    this.events.push({ frame: this.game.frameCount, ...event });
    this.game.input.enqueue(event);
  }

  releaseFingers(): void {
    for (const finger of ['tap', 'stick', 'button'] as const) this.touch(finger, null);
  }

  tapWidget({ frame }): void {
    this.touch('tap', getFrameCenter(frame));
    this.touch('tap', null);
  }

  /** `x` and `y` are from -1 to 1, with y up. They are rounded, which keeps a recording short. */
  pushStick(x: number, y: number): void {
    const { frame } = this.findWidget(({ widget }) => widget === 'joystick');
    const center = getFrameCenter(frame);
    const getOffset = (value: number) => (Math.round(value * 2) * frame.width) / 4;
    if (!this.lastTouches.has(FINGER_IDS.stick)) this.touch('stick', center);
    this.touch('stick', { x: center.x + getOffset(x), y: center.y - getOffset(y) });
  }

  setButton(action: string, isDown: boolean): void {
    this.touch(
      'button',
      isDown
        ? getFrameCenter(this.findWidget(({ inputAction }) => inputAction === action).frame)
        : null,
    );
  }
}

function getFrameCenter({ x, y, width, height }) {
  return { x: x + width / 2, y: y + height / 2 };
}
