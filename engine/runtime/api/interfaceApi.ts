import type { interfaceFunctions } from '../../catalog/gameplay/interfaceFunctions';
import { convertToNumber, convertToText } from '../Variable';
import type { GroupImplementation } from './implementationTypes';
import { getPropertyAccessor } from './propertyAccess';

export function createInterfaceApi(): GroupImplementation<typeof interfaceFunctions> {
  return {
    setText: (entity, text) => getPropertyAccessor(entity, 'text').setValue(text),
    setWidgetValue: (entity, value) => getPropertyAccessor(entity, 'value').setValue(value),
    openPanel: (entity) => entity.setVisible(true),
    closePanel: (entity) => entity.setVisible(false),
    getText: (entity) => convertToText(entity.getProp('text')),
    getWidgetValue: (entity) => convertToNumber(entity.getProp('value')),
  };
}
