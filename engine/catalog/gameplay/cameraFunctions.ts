import { defineFunctionGroup, ELEMENT } from './functionGroups';

const VIEW_CORNER = { returns: 'vector', isAccessor: true, icon: 'scan' } as const;

export const cameraFunctions = defineFunctionGroup({
  category: 'world',
  className: 'Camera',
  icon: 'video',
  functions: {
    followWithCamera: {
      memberName: 'follow',
      parameters: [
        { ...ELEMENT, isOptional: true },
        { name: 'smoothing', type: 'number', default: 0.15, isOptional: true },
      ],
    },
    setCameraZoom: {
      memberName: 'setZoom',
      parameters: [{ name: 'value', type: 'number', default: 1.5 }],
      isAccessor: true,
      icon: 'zoom-in',
    },
    shakeCamera: {
      memberName: 'shake',
      parameters: [
        { name: 'distance', type: 'number', default: 0.2 },
        { name: 'seconds', type: 'number', default: 0.3 },
      ],
      icon: 'vibrate',
    },
    setActiveCamera: { memberName: 'setActive', parameters: [ELEMENT], isAccessor: true },
    getActiveCamera: { memberName: 'getActive', returns: 'element', isAccessor: true },
    getCameraZoom: { memberName: 'getZoom', returns: 'number', isAccessor: true, icon: 'zoom-in' },
    getViewMin: VIEW_CORNER,
    getViewMax: VIEW_CORNER,
    isInView: { className: 'Element', parameters: [ELEMENT], returns: 'boolean', icon: 'scan' },
  },
});
