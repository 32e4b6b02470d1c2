import { z } from 'zod';

import { colorSchema, vector3Schema } from '../../project/primitives';
import { definePropertySet } from '../propertyDeclarations';
import { EASINGS } from './sharedProperties';

function createTrackSchema<Value extends z.ZodType>(value: Value) {
  // Sorted by time. A keyframe's easing shapes the interval that follows it.
  return z.array(z.strictObject({ time: z.number().min(0), value, easing: z.enum(EASINGS) }));
}

export const keyframeClipSchema = z.strictObject({
  name: z.string().min(1),
  duration: z.number().positive(),
  tracks: z
    .strictObject({
      pos: createTrackSchema(vector3Schema),
      rot: createTrackSchema(vector3Schema),
      scale: createTrackSchema(vector3Schema),
      opacity: createTrackSchema(z.number().min(0).max(1)),
      tint: createTrackSchema(colorSchema),
    })
    .partial(),
});
export type KeyframeClip = z.infer<typeof keyframeClipSchema>;

export const animationProperties = definePropertySet({
  key: 'animation',
  icon: 'clapperboard',
  properties: {
    // Plays from the start. Names a keyframe clip, or a clip of the element's sheet or model.
    clip: { type: 'clip', default: '' },
    speed: { type: 'number', default: 1, min: 0, max: 4, step: 0.05, hasSlider: true },
    loopMode: { type: 'option', default: 'loop', options: ['once', 'loop', 'pingPong'] },
    keyframeClips: {
      type: 'custom',
      editor: 'keyframes',
      default: [],
      schema: z.array(keyframeClipSchema).readonly(),
    },
  },
});
