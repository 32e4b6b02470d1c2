import { createBounds, overlapsInPlane } from '@glowsmith/engine/editor/geometry/boxes';
import { getBackdropScene } from '@glowsmith/engine/editor/scene/backdrop';
import type { DrawRun } from '@glowsmith/engine/editor/scene/DrawPlan';
import { DrawPlan } from '@glowsmith/engine/editor/scene/DrawPlan';
import { ParticlePreviews } from '@glowsmith/engine/editor/scene/ParticlePreviews';
import type { SceneEntry, SceneIndex } from '@glowsmith/engine/editor/scene/SceneIndex';
import { getWorldPosition } from '@glowsmith/engine/editor/scene/SceneIndex';
import type { Projection } from '@glowsmith/engine/editor/viewport/Projection';
import type { Bounds } from '@glowsmith/engine/math/elementBounds';
import type { Vector2 } from '@glowsmith/engine/project/primitives';
import { Lighting } from '@glowsmith/engine/render/2d/Lighting';
import { getBackgroundColors } from '@glowsmith/engine/render/background';
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { Skia, TileMode } from '@shopify/react-native-skia';

import { paintLit } from '~/graphics/skia/paintLit';
import { recordPicture, withDisposal } from '~/graphics/skia/skiaImages';
import type { TextureCache } from '~/graphics/skia/TextureCache';

import { ElementPictures } from './ElementPictures';
import type { ScenePainter } from './ScenePainter';

/** A frame spends at most this long on refining pictures for a new zoom, so that a pinch stays smooth. */
const REFINING_MILLISECONDS = 6;

function drawCopies(canvas: SkCanvas, picture: SkPicture, offsets: readonly Vector2[]): void {
  for (const { x, y } of offsets) {
    canvas.save();
    canvas.translate(x, y);
    canvas.drawPicture(picture);
    canvas.restore();
  }
}

/** Paints a 2D scene with Skia. A frame records only the elements that changed, and replays the rest. */
export class ScenePainter2d implements ScenePainter {
  private readonly particles = new ParticlePreviews('2d');
  private readonly pictures: ElementPictures;
  private readonly lighting = new Lighting();
  private readonly picturesByRun = new Map<
    DrawRun,
    { picture: SkPicture; pixelsPerUnit: number }
  >();
  private plan: DrawPlan | null = null;

  constructor(
    private readonly index: SceneIndex,
    textures: TextureCache,
  ) {
    this.pictures = new ElementPictures(index.reader, textures, this.particles);
  }

  updateEntries(ids: Iterable<string>): void {
    for (const id of ids) {
      this.pictures.removePicture(id);
      const run = this.plan?.findRun(id);
      if (run) this.removeRunPicture(run);
      if (!this.plan?.acceptsUpdate(id)) this.plan = null;
    }
  }

  /** Call it when an image has loaded. */
  updateIncompleteEntries(): void {
    this.updateEntries([...this.pictures.incompleteIds]);
  }

  animateParticles(entries: readonly SceneEntry[], elapsedSeconds: number): boolean {
    const animatedIds = this.particles.advance(entries, elapsedSeconds);
    this.updateEntries(animatedIds);
    return animatedIds.length > 0;
  }

  paintBackground(canvas: SkCanvas, { size }: Projection): void {
    const colors = getBackgroundColors(getBackdropScene(this.index)).map((color) =>
      Skia.Color(color.slice(0, 7)),
    );
    withDisposal(Skia.Paint(), (paint) => {
      withDisposal(
        Skia.Shader.MakeLinearGradient(
          { x: 0, y: 0 },
          { x: 0, y: size.height },
          colors,
          null,
          TileMode.Clamp,
        ),
        (shader) => paint.setShader(shader),
      );
      canvas.drawRect({ x: 0, y: 0, ...size }, paint);
    });
  }

  /** Returns true if a further frame would refine the picture. */
  paintElements(canvas: SkCanvas, { camera, size }: Projection, pixelRatio: number): boolean {
    const { target, pixelsPerMeter } = camera;
    const view = createBounds(target, {
      x: size.width / pixelsPerMeter,
      y: size.height / pixelsPerMeter,
      z: 0,
    });
    const pixelsPerUnit = 2 ** Math.round(Math.log2(pixelsPerMeter * pixelRatio));
    this.updateEntries([...this.pictures.unfinishedIds]);
    this.pictures.beginFrame(target);
    const { runs } = this.getPlan(view);
    const deadline = Date.now() + REFINING_MILLISECONDS;
    const runPictures = runs.map((run) => this.getRunPicture(run, pixelsPerUnit, deadline));
    this.updateLighting(view);

    canvas.save();
    canvas.translate(
      size.width / 2 - target.x * pixelsPerMeter,
      size.height / 2 + target.y * pixelsPerMeter,
    );
    canvas.scale(pixelsPerMeter, -pixelsPerMeter);
    for (let start = 0, end = 1; start < runs.length; end += 1) {
      const { style } = runs[start];
      if (runs[end]?.style === style) continue;
      const pictures = runPictures.slice(start, end);
      const drawRuns = (): void => pictures.forEach((picture) => canvas.drawPicture(picture));
      if (style === 'unlit') drawRuns();
      else paintLit(canvas, this.lighting, style === 'litAdditive', drawRuns);
      start = end;
    }
    canvas.restore();
    return (
      this.pictures.unfinishedIds.size > 0 ||
      runs.some((run) => this.picturesByRun.get(run)?.pixelsPerUnit !== pixelsPerUnit)
    );
  }

  dispose(): void {
    for (const run of this.picturesByRun.keys()) this.removeRunPicture(run);
    this.pictures.dispose();
  }

  private getPlan(view: Bounds): DrawPlan {
    if (this.plan?.coversView(view)) return this.plan;
    for (const run of this.picturesByRun.keys()) this.removeRunPicture(run);
    return (this.plan = new DrawPlan(this.index, view));
  }

  private getRunPicture(run: DrawRun, pixelsPerUnit: number, deadline: number): SkPicture {
    const cached = this.picturesByRun.get(run);
    if (cached && (cached.pixelsPerUnit === pixelsPerUnit || Date.now() > deadline))
      return cached.picture;
    this.removeRunPicture(run);
    const elementPictures = this.index.listEntries(run.ids).map((entry) => ({
      picture: this.pictures.getPicture(entry, pixelsPerUnit),
      copyOffsets: this.plan?.findCopyOffsets(entry),
    }));
    const picture = recordPicture((canvas) => {
      for (const { picture: elementPicture, copyOffsets } of elementPictures) {
        if (copyOffsets) drawCopies(canvas, elementPicture, copyOffsets);
        else canvas.drawPicture(elementPicture);
      }
    });
    this.picturesByRun.set(run, { picture, pixelsPerUnit });
    return picture;
  }

  private removeRunPicture(run: DrawRun): void {
    this.picturesByRun.get(run)?.picture.dispose();
    this.picturesByRun.delete(run);
  }

  private updateLighting(view: Bounds): void {
    this.lighting.reset(getBackdropScene(this.index).environment);
    for (const entry of this.index.listEntriesOfKind('light')) {
      const { element, isVisible, worldMatrix } = entry;
      if (element.kind !== 'light' || !isVisible) continue;
      const diameter = 2 * element.props.range;
      if (
        overlapsInPlane(
          view,
          createBounds(getWorldPosition(entry), { x: diameter, y: diameter, z: 0 }),
        )
      )
        this.lighting.addLight(element.props, worldMatrix);
    }
  }
}
