import { moveNumberTowards } from './vectorMath';

const FADE_SECONDS = 0.25;

/** A requested scene change. It happens between steps, so a handler can request it at any time. */
export class SceneTransition {
  /** Of the black that covers the screen, from 0 to 1. */
  opacity = 0;
  private pendingSceneId: string | null = null;
  private isFading = false;

  /** The first request wins until it has been carried out. */
  request(sceneId: string, isFading: boolean): void {
    if (this.pendingSceneId !== null) return;
    this.pendingSceneId = sceneId;
    this.isFading = isFading;
  }

  reset(): void {
    this.opacity = 0;
    this.pendingSceneId = null;
  }

  /** Returns the scene to load now, if any. */
  advance(deltaSeconds: number): string | null {
    const sceneId = this.pendingSceneId;
    const isFadingOut = sceneId !== null && this.isFading;
    this.opacity = moveNumberTowards(
      this.opacity,
      isFadingOut ? 1 : 0,
      deltaSeconds / FADE_SECONDS,
    );
    if (isFadingOut && this.opacity < 1) return null;
    this.pendingSceneId = null;
    return sceneId;
  }
}
