import { act, create } from 'react-test-renderer';

import { ServicesContext } from '~/contexts/ServicesContext';

import { Touchable } from './Touchable';

function renderTouchable(props) {
  const haptics = { play: jest.fn() };
  let renderer;
  act(() => {
    renderer = create(
      <ServicesContext value={{ haptics }}>
        <Touchable accessibilityLabel="Control" {...props} />
      </ServicesContext>,
    );
  });
  return { haptics, pressable: renderer.root.findByType(Touchable).children[0].props };
}

test.each(['checkbox', 'radio', 'switch', 'tab'])(
  'pressing a %s plays selection feedback',
  (role) => {
    const { haptics, pressable } = renderTouchable({ role });
    pressable.onPress();
    expect(haptics.play.mock.calls).toEqual([['selection']]);
  },
);

test('pressing a button plays no feedback', () => {
  const { haptics, pressable } = renderTouchable({ onPress: jest.fn() });
  pressable.onPress();
  expect(haptics.play).not.toHaveBeenCalled();
});

test('a long press plays an impact', () => {
  const { haptics, pressable } = renderTouchable({ onLongPress: jest.fn() });
  pressable.onLongPress();
  expect(haptics.play.mock.calls).toEqual([['impact']]);
});

test('without onLongPress, a slow press is still a press', () => {
  expect(renderTouchable({}).pressable.onLongPress).toBeUndefined();
});
