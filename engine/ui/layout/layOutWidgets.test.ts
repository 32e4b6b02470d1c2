import { getViewport } from '../../math/CameraView';
import { createTestProject } from '../../project/testing/createTestProject';
import { WidgetTree } from '../editor/WidgetTree';
import { addWidget } from '../edits/widgetEdits';
import { createInterfaceScreen, NO_INSETS } from './interfaceScreen';

const createWidget = (name, props, children = []) => ({
  name,
  props: { widget: 'container', size: { x: 200, y: 100 }, ...props },
  children,
});

/** Returns `[x, y, width, height]` by widget name. By default the screen is the design resolution, 900 by 1600. */
function layOut(
  description,
  { width = 900, height = 1600, insets = NO_INSETS, settings = {} } = {},
) {
  const { store, history, sceneId } = createTestProject();
  history.applyEdit((transaction) => addWidget(transaction, sceneId, description));
  const project = { ...store.getProject(), ...settings };
  const tree = new WidgetTree(store, sceneId);
  tree.layOut(createInterfaceScreen(project, getViewport(project, width, height), insets));
  return Object.fromEntries(
    [...tree.widgetsById.values()].map(({ record, frame }) => [record.name, Object.values(frame)]),
  );
}

describe('a free widget', () => {
  test.each([
    ['topLeft', [30, 40, 200, 100]],
    ['center', [350, 750, 200, 100]],
    ['bottomRight', [670, 1460, 200, 100]],
  ])('keeps its margin at the %s anchor', (anchor, frame) => {
    expect(layOut(createWidget('a', { anchor, margin: { x: 30, y: 40 } })).a).toEqual(frame);
  });

  test('stretches between its margins', () => {
    expect(layOut(createWidget('a', { fill: 'width', margin: { x: 50, y: 0 } })).a).toEqual([
      50, 750, 800, 100,
    ]);
  });

  test('follows the bottom edge of a taller screen', () => {
    expect(layOut(createWidget('a', { anchor: 'bottom' }), { width: 450, height: 1000 }).a).toEqual(
      [350, 1900, 200, 100],
    );
  });

  test('stays below a notch, also inside a backdrop that ignores it', () => {
    const backdrop = createWidget('backdrop', { fill: 'both', usesSafeArea: false }, [
      createWidget('a', { anchor: 'top' }),
    ]);
    expect(layOut(backdrop, { insets: { ...NO_INSETS, top: 60 } })).toEqual({
      backdrop: [0, 0, 900, 1600],
      a: [350, 60, 200, 100],
    });
  });

  test('ignores a notch that lies in the bar of a letterboxed game', () => {
    const options = {
      height: 1800,
      insets: { ...NO_INSETS, top: 60 },
      settings: { scalingMode: 'letterbox' },
    };
    expect(layOut(createWidget('a', { anchor: 'top' }), options).a).toEqual([350, 0, 200, 100]);
  });

  test('has the same size in a game with a low design resolution', () => {
    const settings = { designResolution: { width: 180, height: 320 } };
    expect(layOut(createWidget('a', {}), { settings }).a).toEqual([350, 750, 200, 100]);
  });
});

describe('a container', () => {
  const createParent = (props, children) =>
    createWidget(
      'parent',
      { anchor: 'topLeft', size: { x: 600, y: 400 }, gap: 20, ...props },
      children,
    );

  test('centres a column of children', () => {
    expect(
      layOut(createParent({ layout: 'column' }, [createWidget('a', {}), createWidget('b', {})])),
    ).toMatchObject({ a: [200, 90, 200, 100], b: [200, 210, 200, 100] });
  });

  test('shares the spare length of a row among the children that stretch', () => {
    const children = [
      createWidget('a', {}),
      createWidget('b', { fill: 'width' }),
      createWidget('c', { fill: 'width' }),
    ];
    expect(layOut(createParent({ layout: 'row', padding: 10 }, children))).toMatchObject({
      a: [10, 150, 200, 100],
      b: [230, 150, 170, 100],
      c: [420, 150, 170, 100],
    });
  });

  test('leaves no gap for a hidden child', () => {
    const children = [{ ...createWidget('a', {}), visible: false }, createWidget('b', {})];
    expect(layOut(createParent({ layout: 'column', alignment: 'start' }, children)).b).toEqual([
      200, 0, 200, 100,
    ]);
  });

  test('that fits its content is as long as its children, gaps and padding', () => {
    const parent = createParent({ layout: 'column', fitsContent: true, padding: 10 }, [
      createWidget('a', {}),
      createWidget('b', {}),
    ]);
    expect(layOut(parent).parent).toEqual([0, 0, 600, 240]);
  });

  test('wraps a grid after its last column', () => {
    const children = ['a', 'b', 'c'].map((name) => createWidget(name, { fill: 'both' }));
    expect(layOut(createParent({ layout: 'grid', columnCount: 2 }, children))).toMatchObject({
      b: [310, 0, 290, 190],
      c: [0, 210, 290, 190],
    });
  });
});
