import { moveNumberTowards } from './vectorMath';
import type { World } from './world/World';

const FADE_SECONDS = 0.25;

export interface SceneRequest {
  sceneId: string;
  isFading: boolean;
  /** Runs in the new scene, before its start handlers. */
  prepare?(world: World): void;
}

/** A requested scene change. It happens between steps, so a handler can request it at any time. */
export class SceneTransition {
  /** Of the black that covers the screen, from 0 to 1. */
  opacity = 0;
  private pendingRequest: SceneRequest | null = null;

  /** The first request wins until it has been carried out. */
  request(request: SceneRequest): void {
    this.pendingRequest ??= request;
  }

  reset(): void {
    this.opacity = 0;
    this.pendingRequest = null;
  }

  /** Returns the request to carry out now, if any. */
  advance(deltaSeconds: number): SceneRequest | null {
    const request = this.pendingRequest;
    this.opacity = moveNumberTowards(
      this.opacity,
      request?.isFading ? 1 : 0,
      deltaSeconds / FADE_SECONDS,
    );
    if (request?.isFading && this.opacity < 1) return null;
    this.pendingRequest = null;
    return request;
  }
}
