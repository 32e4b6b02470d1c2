import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { SkiaPictureView } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SubscribeToInvalidation } from '../useFrameLoop';
import { useFrameLoop } from '../useFrameLoop';
import { recordPicture } from './skiaImages';

interface PictureCanvasProps {
  /** Draws one frame, in dp. Returns true to ask for another, as an animation does. A new function redraws. */
  drawFrame(canvas: SkCanvas): boolean | void;
  subscribe?: SubscribeToInvalidation;
}

/** A transparent Skia canvas that fills its parent and takes no touches. A redraw renders no other component. */
export function PictureCanvas({ drawFrame, subscribe }: PictureCanvasProps): ReactElement {
  const [picture, setPicture] = useState<SkPicture>();
  const livePictures = useRef<SkPicture[]>([]);
  useFrameLoop(drawFrame, subscribe, () => {
    let needsFrame = false;
    const framePicture = recordPicture((canvas) => {
      needsFrame = drawFrame(canvas) === true;
    });
    livePictures.current.push(framePicture);
    setPicture(framePicture);
    return needsFrame;
  });
  // The view has taken `picture` by now, so it no longer needs the earlier ones.
  useEffect(() => {
    if (!picture) return;
    for (const earlierPicture of livePictures.current.splice(
      0,
      livePictures.current.indexOf(picture),
    ))
      earlierPicture.dispose();
  }, [picture]);
  return <SkiaPictureView picture={picture} style={styles.canvas} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
