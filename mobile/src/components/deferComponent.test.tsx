import { act, create } from 'react-test-renderer';

import { deferComponent } from './deferComponent';

const Greeting = ({ name }: { name: string }) => `Hello, ${name}`;

test('declaring the component does not evaluate its module', () => {
  const requireModule = jest.fn(() => ({ Greeting }));
  deferComponent(requireModule, 'Greeting');
  expect(requireModule).not.toHaveBeenCalled();
});

test('the first render shows the export with its props', () => {
  const DeferredGreeting = deferComponent(() => ({ Greeting }), 'Greeting');
  let renderer;
  act(() => void (renderer = create(<DeferredGreeting name="Ada" />)));
  expect(renderer.toJSON()).toBe('Hello, Ada');
});
