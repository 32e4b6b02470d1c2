import { ANY_VALUE, defineFunctionGroup, ELEMENT, IS_ENABLED } from './functionGroups';

const CLIP = { name: 'clip', type: 'clip' } as const;
const LOOP_MODE = {
  name: 'loopMode',
  type: 'option',
  options: ['once', 'loop', 'pingPong'],
  default: 'loop',
  isOptional: true,
} as const;
/** A path such as `opacity`, `size.x`, `body.mass`, `animation.speed` or `transform.pos.y`. */
const PROPERTY = { name: 'property', type: 'property', default: 'opacity' } as const;

export const appearanceFunctions = defineFunctionGroup({
  category: 'appearance',
  className: 'Element',
  icon: 'palette',
  functions: {
    show: { parameters: [ELEMENT], icon: 'eye' },
    hide: { parameters: [ELEMENT], icon: 'eye-off' },
    setTint: {
      parameters: [ELEMENT, { name: 'color', type: 'color', default: '#FF5C7A' }],
      isAccessor: true,
    },
    setOpacity: {
      parameters: [ELEMENT, { name: 'value', type: 'number', default: 0.5 }],
      isAccessor: true,
      icon: 'blend',
    },
    setFlipX: { parameters: [ELEMENT, IS_ENABLED], isAccessor: true, icon: 'arrow-left-right' },
    setFlipY: { parameters: [ELEMENT, IS_ENABLED], isAccessor: true, icon: 'arrow-up-down' },
    setImage: { parameters: [ELEMENT, { name: 'image', type: 'image' }], icon: 'image' },
    setLayer: {
      parameters: [ELEMENT, { name: 'value', type: 'integer', default: 1 }],
      isAccessor: true,
      icon: 'layers',
    },
    playClip: { parameters: [ELEMENT, CLIP, LOOP_MODE], icon: 'clapperboard' },
    crossFade: {
      parameters: [ELEMENT, CLIP, { name: 'seconds', type: 'number', default: 0.2 }, LOOP_MODE],
      icon: 'clapperboard',
    },
    stopClip: { parameters: [ELEMENT], icon: 'circle-stop' },
    emitParticles: {
      parameters: [ELEMENT, { name: 'count', type: 'integer', default: 20 }],
      icon: 'sparkles',
    },
    setProperty: { parameters: [ELEMENT, PROPERTY, ANY_VALUE], icon: 'sliders-horizontal' },
    isVisible: { parameters: [ELEMENT], returns: 'boolean', icon: 'eye' },
    getTint: { parameters: [ELEMENT], returns: 'color', isAccessor: true },
    getOpacity: { parameters: [ELEMENT], returns: 'number', isAccessor: true, icon: 'blend' },
    getFlipX: {
      parameters: [ELEMENT],
      returns: 'boolean',
      isAccessor: true,
      icon: 'arrow-left-right',
    },
    getFlipY: {
      parameters: [ELEMENT],
      returns: 'boolean',
      isAccessor: true,
      icon: 'arrow-up-down',
    },
    getLayer: { parameters: [ELEMENT], returns: 'integer', isAccessor: true, icon: 'layers' },
    getClipName: { parameters: [ELEMENT], returns: 'text', isAccessor: true, icon: 'clapperboard' },
    getProperty: { parameters: [ELEMENT, PROPERTY], returns: 'any', icon: 'sliders-horizontal' },
  },
});
