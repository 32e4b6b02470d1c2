import { act, create } from 'react-test-renderer';

import { useStableCallback } from './useStableCallback';

/** Returns the hook's result for each of `callbacks`, which one component renders in turn. */
function renderCallbacks(callbacks) {
  const recordResult = jest.fn();
  function Probe({ callback }) {
    recordResult(useStableCallback(callback));
    return null;
  }
  let renderer;
  act(() => void (renderer = create(<></>)));
  for (const callback of callbacks) act(() => renderer.update(<Probe callback={callback} />));
  return recordResult.mock.calls.map(([result]) => result);
}

test('the function keeps its identity when the callback changes', () => {
  const [first, second] = renderCallbacks([() => 1, () => 2]);
  expect(second).toBe(first);
});

test('the function of an earlier render calls the latest callback', () => {
  const [first] = renderCallbacks([(value) => value + 1, (value) => value * 10]);
  expect(first(3)).toBe(30);
});
