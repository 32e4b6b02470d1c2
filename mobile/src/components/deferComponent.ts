import type { ComponentType, ReactElement } from 'react';
import { createElement } from 'react';

/**
 * Returns a component that evaluates its module during its first render. The module is already in
 * the app's bundle, so nothing is awaited, whereas `React.lazy` shows a fallback for at least 300 ms.
 */
export function deferComponent<Module, Name extends keyof Module>(
  requireModule: () => Module,
  exportName: Name,
): Module[Name] {
  function DeferredComponent(props: object): ReactElement {
    return createElement(requireModule()[exportName] as ComponentType, props);
  }
  // It forwards every prop, so it has the type of the exported component.
  return DeferredComponent as Module[Name];
}
