import type { Game } from '../runtime/Game';
import { convertToScreenPixels } from '../ui/layout/interfaceScreen';
import type { ScreenRectangle } from '../ui/layout/rectangles';
import { createRectangle } from '../ui/layout/rectangles';

const MAX_FRAME_COUNT = 200;
/** A panel or image that takes more of the screen than this is a backdrop. */
const MAX_SCREEN_FRACTION = 0.15;

/** Lists the frames, in screen pixels, of the shown widgets that a player reads or touches. */
export function listWidgetFrames({ interfaceLayer }: Game): ScreenRectangle[] {
  const screen = interfaceLayer.getScreen();
  const maxArea = MAX_SCREEN_FRACTION * screen.bounds.width * screen.bounds.height;
  return interfaceLayer.widgets
    .filter(
      ({ entity, props, frame }) =>
        entity.isShown &&
        props.widget !== 'container' &&
        (frame.width * frame.height <= maxArea || !['panel', 'image'].includes(props.widget)),
    )
    .slice(0, MAX_FRAME_COUNT)
    .map(({ frame }) => convertToScreenPixels(createRectangle(), screen, frame));
}
