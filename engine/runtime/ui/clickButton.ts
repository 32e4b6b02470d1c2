import type { EntityOfKind } from '../world/Entity';

function runClickAction({ props, scope, world }: EntityOfKind<'ui'>): void {
  const { game } = world;
  const panel = scope.findEntity(props.panel);
  switch (props.onClick) {
    case 'none':
      return;
    case 'changeScene':
      return game.requestScene(props.scene, true);
    case 'restartScene':
      return game.requestScene(world.scene.id, false);
    case 'pause':
    case 'resume':
      game.isPaused = props.onClick === 'pause';
      return panel?.setVisible(game.isPaused);
    case 'showPanel':
    case 'hidePanel':
      return panel?.setVisible(props.onClick === 'showPanel');
    case 'togglePanel':
      return panel?.setVisible(!panel.visible);
  }
}

/** Runs the button's own action, and then the handlers of `buttonClick`. */
export function clickButton(button: EntityOfKind<'ui'>): void {
  runClickAction(button);
  button.world.events.broadcast('buttonClick', button);
}
