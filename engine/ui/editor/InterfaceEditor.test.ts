import { estimateLineWidth, createPlainFontStyle } from '../../math/textMetrics';
import { updateElement } from '../../project/edits/elementEdits';
import { createTestProject } from '../../project/testing/createTestProject';
import { fitText } from '../drawing/fitText';
import { addSavedButton, listWidgetPrefabRoots } from '../edits/savedButtons';
import { resetTheme, selectTheme, updateThemeSurface } from '../edits/themeEdits';
import { addWidget } from '../edits/widgetEdits';
import { BUILT_IN_THEMES } from '../themes/builtInThemes';
import { BUTTON_PRESETS, deriveButtonStyle, updateButtonStyle } from '../themes/buttonStyles';
import { getTheme } from '../themes/projectTheme';
import { insertWidget, insertWidgetPrefab } from './insertWidget';
import { createInterfaceEditorState, InterfaceEditor } from './InterfaceEditor';
import { createWidgetTool } from './widgetTool';

const BUTTON = { widget: 'button', size: { x: 200, y: 100 } };

/** The previewed screen is the design resolution, 900 by 1600, and one dp of the canvas is one interface unit. */
function openEditor() {
  const { store, history, sceneId } = createTestProject();
  let selectedIds = [];
  let notify = () => {};
  const selection = {
    getIds: () => selectedIds,
    setIds(ids) {
      selectedIds = ids;
      notify();
    },
    subscribe: (listener) => (notify = listener),
  };
  const editor = new InterfaceEditor(
    { store, history, selection, containerId: sceneId },
    createInterfaceEditorState(),
  );
  editor.connect();
  editor.state.setState({ deviceKey: 'smallPhone' });
  editor.camera.zoom = 900 / 360;
  const tool = createWidgetTool(editor, () => {});
  return {
    editor,
    store,
    history,
    sceneId,
    tool,
    add: (props, parentId = null, fields = {}) =>
      history.applyEdit((transaction) =>
        addWidget(transaction, sceneId, { name: 'Widget', props, ...fields }, parentId),
      ).id,
    getProps: (id) => store.getRecord('element', id).props,
    drag([startX, startY], [x, y]) {
      const drag = tool.beginDrag({ x: startX, y: startY });
      drag.update({ x, y });
      drag.finish();
    },
  };
}

describe('dragging', () => {
  test('a widget into a corner anchors it there without moving it further', () => {
    const { add, drag, getProps } = openEditor();
    const id = add(BUTTON);
    drag([450, 800], [750, 1500]);
    expect(getProps(id)).toMatchObject({ anchor: 'bottomRight', offset: { x: -50, y: -50 } });
  });

  test('near the middle snaps to it', () => {
    const { add, drag, getProps } = openEditor();
    const id = add(BUTTON);
    drag([450, 800], [454, 900]);
    expect(getProps(id).offset).toEqual({ x: 0, y: 100 });
  });

  test('a handle resizes a widget and keeps the opposite corner', () => {
    const { editor, add, drag } = openEditor();
    const id = add(BUTTON);
    editor.selection.setIds([id]);
    drag([550, 850], [650, 890]);
    expect(editor.getWidget(id).frame).toEqual({ x: 350, y: 750, width: 300, height: 140 });
  });

  test('a widget in a column onto a sibling reorders them', () => {
    const { store, add, drag } = openEditor();
    const columnId = add({ widget: 'container', layout: 'column', gap: 0 });
    const [first, second, third] = [0, 1, 2].map(() => add(BUTTON, columnId));
    drag([450, 700], [450, 900]);
    expect(store.listChildIds(columnId)).toEqual([second, third, first]);
  });

  test('a widget onto a panel moves it into the panel, in one undo step', () => {
    const { store, history, add, drag } = openEditor();
    const panelId = add({ widget: 'panel' });
    const id = add({ ...BUTTON, anchor: 'topLeft' });
    const original = store.getRecord('element', id);
    drag([100, 50], [450, 800]);
    expect(store.getRecord('element', id)).toMatchObject({
      parentId: panelId,
      props: { anchor: 'center', offset: { x: 0, y: 0 } },
    });
    history.undo();
    expect(store.getRecord('element', id)).toEqual(original);
  });
});

test('a second tap selects the parent', () => {
  const { editor, tool, add } = openEditor();
  const panelId = add({ widget: 'panel' });
  add(BUTTON, panelId);
  for (let count = 0; count < 2; count += 1) tool.handleTap({ x: 450, y: 800 });
  expect(editor.selection.getIds()).toEqual([panelId]);
});

test('a hidden panel shows while one of its children is selected', () => {
  const { editor, add } = openEditor();
  const panelId = add({ widget: 'panel' }, null, { visible: false });
  editor.selection.setIds([add(BUTTON, panelId)]);
  expect(editor.getWidget(panelId).isVisible).toBe(true);
});

test('a new widget joins the panel around the selection', () => {
  const { history, sceneId, add } = openEditor();
  const panelId = add({ widget: 'panel' });
  const point = { containerId: sceneId, selectedId: add(BUTTON, panelId) };
  expect(
    history.applyEdit((transaction) =>
      insertWidget(transaction, point, { name: 'Next', props: BUTTON }),
    ).parentId,
  ).toBe(panelId);
});

test('text that is too wide wraps at a space', () => {
  // Each character is 5.8 wide, so a line holds 10.
  expect(
    fitText(
      'press to start',
      createPlainFontStyle('poppins'),
      10,
      { width: 60, height: 40 },
      estimateLineWidth,
    ),
  ).toEqual({ text: 'press to\nstart', fontSize: 10 });
});

describe('a theme', () => {
  function editNeonTheme() {
    const project = createTestProject();
    project.history.applyEdit((transaction) =>
      updateThemeSurface(transaction, 'panel', { topColor: '#123456' }),
    );
    return project;
  }

  test('keeps its edits while another one is selected', () => {
    const { store, history } = editNeonTheme();
    history.applyEdit((transaction) => selectTheme(transaction, 'candy'));
    expect([getTheme(store), getTheme(store, 'neon').surfaces.panel.topColor]).toEqual([
      BUILT_IN_THEMES.candy,
      '#123456',
    ]);
  });

  test('is the built-in one again after a reset', () => {
    const { store, history } = editNeonTheme();
    history.applyEdit(resetTheme);
    expect(getTheme(store)).toBe(BUILT_IN_THEMES.neon);
  });
});

describe('a saved button', () => {
  test('passes a new design to an instance that has its own size', () => {
    const { store, history, sceneId, getProps } = openEditor();
    const buttonStyle = deriveButtonStyle(BUTTON_PRESETS.gold);
    const size = { x: 700, y: 90 };
    const prefabId = history.applyEdit((transaction) =>
      addSavedButton(transaction, 'Mine', 'Go', BUTTON_PRESETS.lime),
    );
    const { id } = history.applyEdit((transaction) =>
      insertWidgetPrefab(transaction, { containerId: sceneId, selectedId: null }, prefabId),
    );
    history.applyEdit((transaction) => updateElement(transaction, id, { props: { size } }));
    history.applyEdit((transaction) =>
      updateElement(transaction, listWidgetPrefabRoots(store)[0].id, { props: { buttonStyle } }),
    );
    expect(getProps(id)).toMatchObject({ size, buttonStyle });
  });

  test('changes its other states with the normal one, except where they were set by hand', () => {
    const customized = updateButtonStyle(deriveButtonStyle(BUTTON_PRESETS.lime), 'pressed', {
      topColor: '#123456',
    });
    const { pressed } = updateButtonStyle(customized, 'normal', {
      topColor: '#FF0000',
      shape: 'hexagon',
    });
    expect(pressed).toMatchObject({ topColor: '#123456', shape: 'hexagon' });
  });
});
