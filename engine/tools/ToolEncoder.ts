import type { ToolOutput } from './assetTool';
import type { ModelDocument } from './model/modelDocument';
import type { SoundDocument } from './sound/soundDocument';
import type { RenderedSound } from './sound/soundTool';
import type { SpriteDocument } from './sprite/spriteDocument';

/** The steps of the tools that are too slow without a JIT. The app runs them in the worker page. */
export interface ToolEncoder {
  encodeModel(document: ModelDocument): Promise<ToolOutput>;
  /** Returns a PNG of the frames, side by side. */
  encodeSprite(document: SpriteDocument): Promise<Uint8Array>;
  renderSound(document: SoundDocument): Promise<RenderedSound>;
}
