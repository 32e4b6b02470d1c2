import { addAnimation } from '../../assets/edits/assetEdits';
import { encodePng } from '../../assets/images/encodePng';
import type { ImageSize } from '../../assets/images/imageSize';
import { sliceSheet } from '../../assets/sheets/sliceSheet';
import { AppError } from '../../errors/AppError';
import { updateElement } from '../../project/edits/elementEdits';
import type { Transaction } from '../../project/ProjectReader';
import type { AssetOfType } from '../../project/records/asset';
import type { AssetTool, ToolOutput } from '../assetTool';
import { DEFAULT_PALETTE } from '../palette';
import type { ToolEncoder } from '../ToolEncoder';
import type { SpriteDocument } from './spriteDocument';
import {
  createEmptyFrame,
  isFrameEmpty,
  renderFrames,
  spriteDocumentSchema,
} from './spriteDocument';

const DEFAULT_CLIP_NAME = 'idle';
const INITIAL_SIZE = 16;

/** A sprite that shows the image itself would now show all frames side by side. */
function animateImageSprites(
  transaction: Transaction,
  { id: sheet, imageId }: AssetOfType<'animation'>,
): void {
  for (const { id } of transaction.listRecords('element')) {
    const element = transaction.getRecord('element', id);
    if (
      element.kind === 'sprite' &&
      element.props.appearance === 'image' &&
      element.props.image === imageId
    )
      updateElement(transaction, id, {
        props: { appearance: 'sheet', sheet },
        ...(!element.animation && { animation: { clip: DEFAULT_CLIP_NAME } }),
      });
  }
}

/** The first clip plays all frames and keeps its name. Other clips lose only the frames that were removed. */
function updateAnimation(
  transaction: Transaction,
  image: AssetOfType<'image'>,
  document: SpriteDocument,
): void {
  const frames = sliceSheet(image, {
    columnCount: document.frames.length,
    rowCount: 1,
    margin: 0,
    spacing: 0,
  });
  const clipFrames = frames.map((_, index) => ({
    index,
    durationSeconds: 1 / document.framesPerSecond,
  }));
  const existingAnimation = transaction
    .listRecords('asset')
    .find(
      (asset) =>
        asset.type === 'animation' && asset.imageId === image.id && asset.recipe?.tool === 'sprite',
    );
  if (existingAnimation?.type === 'animation') {
    const otherClips = existingAnimation.clips.slice(1).map((clip) => ({
      ...clip,
      frames: clip.frames.filter(({ index }) => index < frames.length),
    }));
    const name = existingAnimation.clips.at(0)?.name ?? DEFAULT_CLIP_NAME;
    transaction.putRecord({
      ...existingAnimation,
      frames,
      clips: [{ name, frames: clipFrames }, ...otherClips],
    });
  } else if (frames.length > 1) {
    const animation = addAnimation(transaction, image, {
      frames,
      clips: [{ name: DEFAULT_CLIP_NAME, frames: clipFrames }],
    });
    transaction.putRecord({ ...animation, recipe: { tool: 'sprite', settings: null } });
    animateImageSprites(transaction, animation);
  }
}

function getImageSize({ frames, size }: SpriteDocument): ImageSize {
  return { width: size * frames.length, height: size };
}

export function encodeSprite(document: SpriteDocument): Uint8Array {
  const { frames, size, palette } = document;
  return encodePng(renderFrames(frames, size, palette), getImageSize(document));
}

async function createOutput(document: SpriteDocument, encoder: ToolEncoder): Promise<ToolOutput> {
  return {
    extension: 'png',
    bytes: await encoder.encodeSprite(document),
    fields: { type: 'image', ...getImageSize(document), pixelsPerUnit: document.size },
    updateDependents: (transaction, image) =>
      updateAnimation(transaction, image as AssetOfType<'image'>, document),
  };
}

export const spriteTool: AssetTool<SpriteDocument> = {
  key: 'sprite',
  schema: spriteDocumentSchema,
  initialDocument: {
    size: INITIAL_SIZE,
    palette: DEFAULT_PALETTE,
    frames: [createEmptyFrame(INITIAL_SIZE)],
    framesPerSecond: 8,
  },
  requireContent({ frames }) {
    if (frames.every(isFrameEmpty)) throw new AppError('tools.emptySprite');
  },
  createOutput,
};
