import type { interfaceFunctions } from '../../catalog/gameplay/interfaceFunctions';
import { convertToNumber, convertToText } from '../Variable';
import type { GroupImplementation } from './implementationTypes';
import { entityProperties } from './propertyAccess';

export function createInterfaceApi(): GroupImplementation<typeof interfaceFunctions> {
  return {
    setText: (entity, text) => entityProperties.setValue(entity, 'text', text),
    setWidgetValue: (entity, value) => entityProperties.setValue(entity, 'value', value),
    openPanel: (entity) => entity.setVisible(true),
    closePanel: (entity) => entity.setVisible(false),
    getText: (entity) => convertToText(entity.getProp('text')),
    getWidgetValue: (entity) => convertToNumber(entity.getProp('value')),
  };
}
