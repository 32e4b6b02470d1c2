import { findWidgetAt } from '../../ui/layout/findWidgetAt';
import type { InterfaceScreen, SafeInsets } from '../../ui/layout/interfaceScreen';
import { createInterfaceScreen, NO_INSETS } from '../../ui/layout/interfaceScreen';
import { createRootNode, layOutWidgets } from '../../ui/layout/layOutWidgets';
import type { Game } from '../Game';
import type { PointerInput } from '../input/inputEvents';
import { STEP_SECONDS } from '../limits';
import type { Entity } from '../world/Entity';
import { GameWidget } from './GameWidget';
import { WidgetPointer } from './WidgetPointer';
import { blocksTouches } from './widgetTouches';

/** The fraction of its speed that a coasting container keeps after one second. */
const SCROLL_SPEED_RETENTION = 0.05;

/** The widgets of a running game: their layout, their bindings and the touches on them. It needs no display. */
export class GameInterface {
  readonly root = createRootNode();
  widgets: readonly GameWidget[] = [];
  private screen: InterfaceScreen | null = null;
  private insets = NO_INSETS;
  private readonly pointersById = new Map<number, WidgetPointer>();

  constructor(private readonly game: Game) {}

  setSafeInsets(insets: SafeInsets): void {
    this.insets = insets;
    this.screen = null;
  }

  getScreen(): InterfaceScreen {
    const { viewport } = this.game.cameraView;
    if (this.screen?.viewport !== viewport)
      this.screen = createInterfaceScreen(this.game.settings, viewport, this.insets);
    return this.screen;
  }

  /** Brings the widgets up to date with the world and the screen. Call it before reading their frames. */
  refreshLayout(): void {
    if (!this.isTreeCurrent()) this.rebuildTree();
    for (let index = 0; index < this.widgets.length; index += 1) this.widgets[index].synchronize();
    layOutWidgets(this.root, this.getScreen());
  }

  /** Returns the widget that a touch at a point in interface units reaches. */
  findTouchedWidget(x: number, y: number): GameWidget | null {
    return findWidgetAt(this.root, x, y, blocksTouches) as GameWidget | null;
  }

  /** Returns true to keep the event from the world. Consuming a press consumes that pointer until it lifts. */
  handlePointer(event: PointerInput): boolean {
    const { viewport, scale } = this.getScreen();
    const x = (event.x - viewport.x) / scale;
    const y = (event.y - viewport.y) / scale;
    if (event.phase === 'press') return this.pressPointer(event.id, x, y);
    const pointer = this.pointersById.get(event.id);
    if (event.phase !== 'cancel') pointer?.move(x, y);
    if (event.phase !== 'move') this.finishPointer(event.id, event.phase === 'cancel');
    return pointer !== undefined;
  }

  /** Call once a tick. */
  update(): void {
    for (let index = 0; index < this.widgets.length; index += 1) {
      const widget = this.widgets[index];
      widget.scrollOffset += widget.scrollSpeed * STEP_SECONDS;
      widget.scrollSpeed *= SCROLL_SPEED_RETENTION ** STEP_SECONDS;
    }
    this.refreshLayout();
    this.pointersById.forEach(this.updatePointer);
  }

  private pressPointer(id: number, x: number, y: number): boolean {
    this.finishPointer(id, true);
    this.refreshLayout();
    const widget = this.findTouchedWidget(x, y);
    if (!widget) return false;
    // A second finger on the same widget is swallowed, so that it cannot click twice or fight over a stick.
    const isHeld = [...this.pointersById.values()].some((pointer) => pointer.widget === widget);
    if (!isHeld) this.pointersById.set(id, new WidgetPointer(widget, x, y));
    return true;
  }

  private finishPointer(id: number, isCanceled: boolean): void {
    const pointer = this.pointersById.get(id);
    this.pointersById.delete(id);
    pointer?.finish(isCanceled);
  }

  /** Cancels a touch on a widget that was hidden, disabled, destroyed or left behind in another scene. */
  private readonly updatePointer = (pointer: WidgetPointer, id: number): void => {
    const { entity } = pointer.widget;
    if (entity.isShown && !entity.props.isDisabled && entity.world === this.game.world)
      pointer.measureScrollSpeed(STEP_SECONDS);
    else this.finishPointer(id, true);
  };

  private isTreeCurrent(): boolean {
    const entities = this.game.world.widgets;
    if (entities.length !== this.widgets.length) return false;
    for (let index = 0; index < entities.length; index += 1) {
      const { entity, parentEntity, layer } = this.widgets[index];
      if (entity !== entities[index] || entity.parent !== parentEntity || entity.layer !== layer)
        return false;
    }
    return true;
  }

  /** Widgets that remain keep their node, and so their touch and scroll state. */
  private rebuildTree(): void {
    const previousWidgets = new Map<Entity, GameWidget>(
      this.widgets.map((widget) => [widget.entity, widget]),
    );
    this.widgets = this.game.world.widgets.map(
      (entity) => previousWidgets.get(entity) ?? new GameWidget(entity),
    );
    const childrenByParent = new Map<Entity | null, GameWidget[]>();
    for (const widget of this.widgets) {
      const { parent, layer } = widget.entity;
      widget.parentEntity = parent;
      widget.layer = layer;
      const parentKey = parent?.is('ui') ? parent : null;
      childrenByParent.set(parentKey, [...(childrenByParent.get(parentKey) ?? []), widget]);
    }
    for (const widget of this.widgets)
      widget.setChildren(childrenByParent.get(widget.entity) ?? []);
    this.root.setChildren(childrenByParent.get(null) ?? []);
  }
}
