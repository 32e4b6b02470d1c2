import type { VariableValue } from '../../project/records/variable';
import { BOUND_PROPS } from '../../ui/boundProps';
import type { MarkerPainter } from '../../ui/WidgetNode';
import { WidgetNode } from '../../ui/WidgetNode';
import type { Variable } from '../Variable';
import { convertToText } from '../Variable';
import type { Entity, EntityOfKind } from '../world/Entity';
import { paintMinimapMarkers } from './paintMinimapMarkers';

function isSameValue(first: VariableValue | undefined, second: VariableValue | undefined): boolean {
  if (!Array.isArray(first) || !Array.isArray(second)) return first === second;
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index += 1)
    if (first[index] !== second[index]) return false;
  return true;
}

/** A widget of a running game. It follows its entity and its bound variable. */
export class GameWidget extends WidgetNode {
  /** In interface units a second, while a scrolling container coasts. */
  scrollSpeed = 0;
  /** The entity's parent when the tree was built. */
  parentEntity: Entity | null = null;
  private variableId: string | null = null;
  private variable: Variable | undefined;
  /** `boundValue` as text, while it is a list. */
  private listText = '';
  private mirroredValue: number;

  constructor(readonly entity: EntityOfKind<'ui'>) {
    super(entity.props);
    this.mirroredValue = entity.props.value;
  }

  /** Reads what the game has changed since the previous call. */
  synchronize(): void {
    const { entity } = this;
    this.followVariable();
    if (entity.props.widget === 'toggle') this.mirrorToggleValue();
    this.props = entity.props;
    this.isVisible = entity.isShown;
  }

  /** Applies the player's change to the widget and its variable, and raises `widgetChange`. */
  changeValue(value: number | string | boolean): void {
    const { entity } = this;
    this.applyValue(value);
    this.variable?.assign(value);
    this.synchronize();
    entity.world.events.broadcast('widgetChange', entity, value);
  }

  override paintMarkers(paintMarker: MarkerPainter): void {
    paintMinimapMarkers(this.entity, paintMarker);
  }

  private applyValue(value: VariableValue): void {
    const boundProp = BOUND_PROPS[this.entity.props.widget];
    if (boundProp) this.entity.setProp(boundProp.name, boundProp.convertValue(value));
  }

  private followVariable(): void {
    const { entity } = this;
    if (entity.props.variable !== this.variableId) {
      this.variableId = entity.props.variable;
      this.variable = entity.world.variables.findVariable(this.variableId, entity);
    }
    const value = this.variable?.value;
    const hasChanged = !isSameValue(value, this.boundValue);
    if (!Array.isArray(value)) {
      this.boundValue = value;
      if (hasChanged && value !== undefined) this.applyValue(value);
      return;
    }
    if (hasChanged) {
      // A list changes in place, so only a copy shows a later change.
      this.boundValue = [...value];
      this.listText = convertToText(value);
    }
    // Unlike other values, an unchanged list overrides what a script or a touch has set.
    this.applyValue(entity.props.widget === 'textInput' ? this.listText : value);
  }

  /** Blocks and scripts read and write a toggle as the number `value`. */
  private mirrorToggleValue(): void {
    const { entity } = this;
    if (entity.props.value !== this.mirroredValue) entity.setProp('isOn', entity.props.value !== 0);
    this.mirroredValue = Number(entity.props.isOn);
    entity.setProp('value', this.mirroredValue);
  }
}
