import { definePropertySet } from '../propertyDeclarations';

export const widgetProperties = definePropertySet({
  key: 'widget',
  icon: 'panels-top-left',
  properties: {
    widget: {
      type: 'option',
      default: 'panel',
      options: [
        'container',
        'panel',
        'text',
        'image',
        'button',
        'menu',
        'toggle',
        'slider',
        'textInput',
        'progressBar',
        'joystick',
        'minimap',
      ],
    },
    image: { type: 'asset', assetType: 'image', default: null, visibleWhen: { widget: ['image'] } },
  },
});
