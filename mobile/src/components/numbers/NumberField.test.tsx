import { GestureDetector } from 'react-native-gesture-handler';
import { act, create } from 'react-test-renderer';

import { Touchable } from '~/atoms/Touchable';

import { NumberField } from './NumberField';

jest.mock('~/atoms/Touchable', () => ({ Touchable: () => null }));
jest.mock('~/contexts/DialogContext', () => ({ useDialogs: () => ({}) }));
jest.mock('~/contexts/ToastContext', () => ({ useToast: () => ({}) }));
jest.mock('~/contexts/ServicesContext', () => ({
  useServices: () => ({ haptics: { play: jest.fn() } }),
}));
jest.mock('~/theme/ThemeContext', () => ({ createThemedStyles: () => () => ({}) }));
jest.mock('react-native-gesture-handler', () => ({
  ...jest.requireActual('react-native-gesture-handler'),
  GestureDetector: ({ children }) => children,
}));

/** Scrubs an integer field from 5 to 6 and then to 7, and leaves the finger down. */
function beginScrub({ isDeferred }) {
  const onChange = jest.fn();
  let renderer;
  act(() => {
    renderer = create(
      <NumberField label="Layer" value={5} isInteger isDeferred={isDeferred} onChange={onChange} />,
    );
  });
  const getHandlers = () => renderer.root.findByType(GestureDetector).props.gesture.handlers;
  act(() => getHandlers().onStart());
  for (const translationX of [6, 12]) act(() => getHandlers().onUpdate({ translationX }));
  return {
    listValues: () => onChange.mock.calls.flat(),
    getText: () => renderer.root.findByType(Touchable).props['aria-valuetext'],
    endScrub: ({ isReleased }) => act(() => getHandlers().onEnd({ translationX: 12 }, isReleased)),
  };
}

test('a scrub reports each value', () => {
  const { endScrub, listValues } = beginScrub({ isDeferred: false });
  endScrub({ isReleased: true });
  expect(listValues()).toEqual([6, 7]);
});

test('a deferred scrub reports only its last value', () => {
  const { endScrub, listValues } = beginScrub({ isDeferred: true });
  endScrub({ isReleased: true });
  expect(listValues()).toEqual([7]);
});

test('a deferred scrub shows its value before the release', () => {
  expect(beginScrub({ isDeferred: true }).getText()).toBe('7');
});

test('a cancelled deferred scrub changes nothing', () => {
  const { endScrub, listValues, getText } = beginScrub({ isDeferred: true });
  endScrub({ isReleased: false });
  expect([listValues(), getText()]).toEqual([[], '5']);
});
