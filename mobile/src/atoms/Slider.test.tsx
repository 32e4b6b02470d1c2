import { act, create } from 'react-test-renderer';

import { Slider } from './Slider';

jest.mock('@react-native-community/slider', () => 'NativeSlider');
jest.mock('./DirectionView', () => ({ DirectionView: 'View', useIsRightToLeft: () => false }));
jest.mock('~/theme/ThemeContext', () => ({ useTheme: () => ({ colors: {} }) }));

function renderSlider({ isDeferred }) {
  const onChange = jest.fn();
  const props = { accessibilityLabel: 'Opacity', value: 0, min: 0, max: 1, isDeferred, onChange };
  let renderer;
  act(() => void (renderer = create(<Slider {...props} />)));
  const nativeProps = renderer.root.findByType('NativeSlider').props;
  return { nativeProps, listValues: () => onChange.mock.calls.flat() };
}

test.each([
  { isDeferred: false, expectedValues: [0.2, 0.4] },
  { isDeferred: true, expectedValues: [0.4] },
])(
  'a slide with isDeferred $isDeferred reports $expectedValues',
  ({ isDeferred, expectedValues }) => {
    const { nativeProps, listValues } = renderSlider({ isDeferred });
    nativeProps.onSlidingStart();
    for (const value of [0.2, 0.4]) nativeProps.onValueChange(value);
    nativeProps.onSlidingComplete();
    expect(listValues()).toEqual(expectedValues);
  },
);

test('a deferred slider reports a change outside a slide at once', () => {
  const { nativeProps, listValues } = renderSlider({ isDeferred: true });
  nativeProps.onValueChange(0.2);
  expect(listValues()).toEqual([0.2]);
});
