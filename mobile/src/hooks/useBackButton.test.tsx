import { useIsFocused } from '@react-navigation/native';
import { act, create } from 'react-test-renderer';

import { ServicesContext } from '~/contexts/ServicesContext';

import { useBackButton, useModalBackButton } from './useBackButton';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function Panel({ onBack }) {
  useBackButton(true, onBack);
  return null;
}

function Dialog({ onClose }) {
  useModalBackButton(onClose);
  return null;
}

/** Mounts `children` in order, presses Back once, and unmounts them. */
function pressBack(children) {
  const listeners = [];
  const lifecycle = {
    subscribeToBackButton(listener) {
      listeners.push(listener);
      return () => undefined;
    },
  };
  let renderer;
  act(() => {
    renderer = create(<ServicesContext value={{ lifecycle }}>{children}</ServicesContext>);
  });
  listeners.at(-1)?.();
  act(() => renderer.unmount());
}

test('Back closes an open dialog, and not a panel that mounted after it', () => {
  jest.mocked(useIsFocused).mockReturnValue(true);
  const calls = [];
  pressBack([
    <Dialog key="dialog" onClose={() => calls.push('dialog')} />,
    <Panel key="panel" onBack={() => calls.push('panel')} />,
  ]);
  expect(calls).toEqual(['dialog']);
});

test.each([
  [true, 1],
  [false, 0],
])('with the screen focus %s, Back calls its handler %i times', (isFocused, callCount) => {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const onBack = jest.fn();
  pressBack(<Panel onBack={onBack} />);
  expect(onBack).toHaveBeenCalledTimes(callCount);
});
