import type { DrawList } from '@glowsmith/engine/render/2d/DrawList';
import type { Game } from '@glowsmith/engine/runtime/Game';
import { WidgetDrawer } from '@glowsmith/engine/ui/drawing/WidgetDrawer';
import type { SafeInsets } from '@glowsmith/engine/ui/layout/interfaceScreen';
import { getTheme } from '@glowsmith/engine/ui/themes/projectTheme';
import { ThemeStyles } from '@glowsmith/engine/ui/themes/ThemeStyles';

import { measureLine } from '../text/rasterizeText';
import { rasterizeVector } from './rasterizeVector';
import { TextInputElements } from './TextInputElements';

/** A script can read the safe area only through the computed style of an element. */
export function measureSafeInsets(): SafeInsets {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.padding = ['top', 'right', 'bottom', 'left']
    .map((side) => `env(safe-area-inset-${side})`)
    .join(' ');
  const style = getComputedStyle(probe);
  const [top, right, bottom, left] = [
    style.paddingTop,
    style.paddingRight,
    style.paddingBottom,
    style.paddingLeft,
  ].map(parseFloat);
  probe.remove();
  return { top, right, bottom, left };
}

/** Shows a game's widgets. */
export class WidgetOverlay {
  private readonly drawer = new WidgetDrawer({ measureLine, rasterizeVector });
  private readonly textInputs = new TextInputElements();
  private styles: ThemeStyles | null = null;

  draw(list: DrawList, { interfaceLayer, project }: Game): void {
    this.styles ??= new ThemeStyles(project, getTheme(project));
    interfaceLayer.refreshLayout();
    this.textInputs.update(interfaceLayer, this.styles);
    this.drawer.drawWidgets(list, interfaceLayer.root, interfaceLayer.getScreen(), this.styles);
  }

  releaseGame(): void {
    this.styles = null;
    this.textInputs.clear();
  }
}
