import type { WidgetProps } from '../../catalog/elements/widget';
import { createTranslator } from '../../i18n/createTranslator';
import type { Language } from '../../i18n/messages';
import { layoutMessages } from '../../locales/interfaceLayouts';
import type { WidgetDescription } from './widgetEdits';

export interface MainMenuOptions {
  language: Language;
  title: string;
  subtitle?: string;
  /** The scene that Play opens. Without one, Play hides the menu. */
  playSceneId?: string | null;
}

export interface DialogOptions {
  language: Language;
  /** The scene that a "Main menu" button opens. Without one there is no such button. */
  menuSceneId?: string | null;
}

export interface GameOverOptions extends DialogOptions {
  /** Replaces "Game over" as the heading and as the panel's name, for a victory screen. */
  title?: string;
  scoreVariableId?: string | null;
}

export interface HudOptions {
  language: Language;
  /** Undefined leaves the score out, and null shows an unbound one. */
  scoreVariableId?: string | null;
  /** Undefined leaves the health bar out, and null shows an unbound one. */
  healthVariableId?: string | null;
  maxHealth?: number;
}

/** Menus are drawn above the HUD and the controls, whichever was added first. */
const MENU_LAYER = 10;
const HUD_MARGIN = { x: 40, y: 40 };

function describeButton(text: string, props: Partial<WidgetProps>): WidgetDescription {
  return { name: text, props: { widget: 'button', text, fill: 'width', ...props } };
}

function describeText(
  name: string,
  height: number,
  props: Partial<WidgetProps>,
): WidgetDescription {
  return { name, props: { widget: 'text', fill: 'width', size: { x: 520, y: height }, ...props } };
}

/** A hidden backdrop that dims the game, with a panel of `rows` in its middle. */
function describeDialog(
  title: string,
  { language, menuSceneId }: DialogOptions,
  rows: WidgetDescription[],
  name = title,
): WidgetDescription {
  const translate = createTranslator(layoutMessages, language);
  const heading = describeText(translate('title'), 130, {
    text: title,
    textRole: 'title',
    fontSize: 88,
  });
  const menuButton = menuSceneId
    ? [
        describeButton(translate('mainMenu'), {
          variant: 'secondary',
          icon: 'home',
          onClick: 'changeScene',
          scene: menuSceneId,
        }),
      ]
    : [];
  return {
    name,
    visible: false,
    layer: MENU_LAYER,
    props: { widget: 'panel', variant: 'overlay', fill: 'both', padding: 0, usesSafeArea: false },
    children: [
      {
        name: translate('window'),
        props: {
          widget: 'panel',
          layout: 'column',
          fitsContent: true,
          size: { x: 700, y: 600 },
          padding: 60,
          gap: 32,
        },
        children: [heading, ...rows, ...menuButton],
      },
    ],
  };
}

export function describeMainMenu({
  language,
  title,
  subtitle,
  playSceneId = null,
}: MainMenuOptions): WidgetDescription {
  const translate = createTranslator(layoutMessages, language);
  return {
    name: translate('mainMenu'),
    layer: MENU_LAYER,
    props: { widget: 'container', layout: 'column', fill: 'both', padding: 60, gap: 24 },
    children: [
      describeText(translate('title'), 300, { text: title, textRole: 'title', fontSize: 128 }),
      ...(subtitle
        ? [
            describeText(translate('subtitle'), 110, {
              text: subtitle,
              textRole: 'outlined',
              fontSize: 40,
            }),
          ]
        : []),
      describeButton(translate('play'), {
        icon: 'play',
        fill: 'none',
        size: { x: 540, y: 144 },
        margin: { x: 0, y: 40 },
        fontSize: 56,
        onClick: playSceneId ? 'changeScene' : 'hidePanel',
        scene: playSceneId,
      }),
    ],
  };
}

export function describePauseMenu(options: DialogOptions): WidgetDescription {
  const translate = createTranslator(layoutMessages, options.language);
  return describeDialog(
    translate('paused'),
    options,
    [
      describeButton(translate('resume'), { icon: 'play', onClick: 'resume' }),
      describeButton(translate('restart'), {
        variant: 'secondary',
        icon: 'restart',
        onClick: 'restartScene',
      }),
    ],
    translate('pauseMenu'),
  );
}

export function describePauseButton(language: Language, panelId: string): WidgetDescription {
  return {
    name: createTranslator(layoutMessages, language)('pauseButton'),
    props: {
      widget: 'button',
      variant: 'overlay',
      icon: 'pause',
      anchor: 'topRight',
      margin: HUD_MARGIN,
      size: { x: 112, y: 112 },
      onClick: 'pause',
      panel: panelId,
    },
  };
}

export function describeGameOver(options: GameOverOptions): WidgetDescription {
  const translate = createTranslator(layoutMessages, options.language);
  const variable = options.scoreVariableId;
  return describeDialog(options.title ?? translate('gameOver'), options, [
    ...(variable
      ? [
          describeText(translate('finalScore'), 90, {
            text: translate('scoreFormat'),
            variable,
            fontSize: 52,
          }),
        ]
      : []),
    describeButton(translate('playAgain'), { icon: 'restart', onClick: 'restartScene' }),
  ]);
}

export function describeHud({
  language,
  scoreVariableId,
  healthVariableId,
  maxHealth = 100,
}: HudOptions): WidgetDescription {
  const translate = createTranslator(layoutMessages, language);
  const describeRow = (
    name: string,
    icon: Partial<WidgetProps>,
    gauge: WidgetDescription,
  ): WidgetDescription => ({
    name,
    props: { widget: 'container', layout: 'row', fill: 'width', size: { x: 420, y: 68 }, gap: 18 },
    children: [
      { name: translate('icon'), props: { widget: 'image', size: { x: 60, y: 60 }, ...icon } },
      gauge,
    ],
  });
  const healthRow = describeRow(
    translate('health'),
    { icon: 'heart', tint: '#FF5470' },
    {
      name: translate('healthBar'),
      props: {
        widget: 'progressBar',
        fill: 'width',
        size: { x: 320, y: 44 },
        tint: '#FF5470',
        variable: healthVariableId ?? null,
        value: maxHealth,
        maxValue: maxHealth,
      },
    },
  );
  const scoreRow = describeRow(
    translate('score'),
    { icon: 'star', tint: '#FFC933' },
    describeText(translate('scoreText'), 68, {
      text: scoreVariableId ? '{value}' : '0',
      variable: scoreVariableId ?? null,
      textRole: 'outlined',
      textAlign: 'left',
      fontSize: 56,
    }),
  );
  return {
    name: translate('hud'),
    props: {
      widget: 'container',
      layout: 'column',
      fitsContent: true,
      anchor: 'topLeft',
      margin: HUD_MARGIN,
      size: { x: 400, y: 150 },
      gap: 12,
    },
    children: [
      ...(healthVariableId === undefined ? [] : [healthRow]),
      ...(scoreVariableId === undefined ? [] : [scoreRow]),
    ],
  };
}
