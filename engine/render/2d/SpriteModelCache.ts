import type { LineMeasurer } from '../../math/textMetrics';
import type { ProjectReader } from '../../project/ProjectReader';
import { findAsset } from '../findAsset';
import type { SpriteProps } from './spriteGeometry';
import type { SpriteAssets } from './SpriteModel';
import { SpriteModel } from './SpriteModel';

const MAX_GROUP_COUNT = 1024;
const MAX_MODELS_PER_GROUP = 8;

/** Gives sprites that look alike the same model. A lookup that succeeds allocates nothing. */
export class SpriteModelCache {
  private readonly modelsByGroup = new Map<string, SpriteModel[]>();
  private readonly assets: SpriteAssets = { image: undefined, sheet: undefined, font: undefined };

  constructor(
    readonly reader: ProjectReader,
    private readonly measureLine: LineMeasurer,
  ) {}

  /**
   * `currentModel` is returned if it still matches, even after it has left the cache. A sprite that
   * changes only its dimensions gets a model of its own, which later calls resize in place.
   */
  getModel(props: SpriteProps, currentModel?: SpriteModel): SpriteModel {
    const { reader, assets } = this;
    const { appearance } = props;
    assets.sheet = appearance === 'sheet' ? findAsset(reader, 'animation', props.sheet) : undefined;
    assets.image = findAsset(
      reader,
      'image',
      appearance === 'image' ? props.image : (assets.sheet?.imageId ?? null),
    );
    assets.font = appearance === 'text' ? findAsset(reader, 'font', props.font) : undefined;
    if (currentModel?.matchesSprite(props, assets)) return currentModel;
    const isResized = appearance !== 'text' && currentModel?.matchesContent(props, assets);
    if (isResized && currentModel?.isShared === false) {
      currentModel.resize(props);
      return currentModel;
    }

    const group = assets.image?.id ?? (appearance === 'text' ? props.text : props.shape);
    const models = this.modelsByGroup.get(group) ?? [];
    for (let index = 0; index < models.length; index += 1)
      if (models[index].matchesSprite(props, assets)) return models[index];
    if (isResized) return new SpriteModel(props, assets, this.measureLine, false);

    if (this.modelsByGroup.size === MAX_GROUP_COUNT) this.modelsByGroup.clear();
    if (models.length === MAX_MODELS_PER_GROUP) models.pop();
    models.unshift(new SpriteModel(props, assets, this.measureLine, true));
    this.modelsByGroup.set(group, models);
    return models[0];
  }
}
