import type { Extension } from '@codemirror/state';
import { StateEffect, StateField } from '@codemirror/state';
import type { Tooltip, ViewUpdate } from '@codemirror/view';
import { EditorView, showTooltip } from '@codemirror/view';
import type { SignatureHelp } from '@glowsmith/engine/compiler/languageFrontEnd';

import type { QueryService } from '../service/QueryService';
import { createElement, createHelpText } from './createElement';

const setTooltip = StateEffect.define<Tooltip | null>();

const tooltipField = StateField.define<Tooltip | null>({
  create: () => null,
  update(tooltip, { effects, changes }) {
    for (const effect of effects) if (effect.is(setTooltip)) return effect.value;
    return tooltip && !changes.empty ? { ...tooltip, pos: changes.mapPos(tooltip.pos) } : tooltip;
  },
  provide: (field) => showTooltip.from(field),
});

function renderOverload(
  { overloads, activeParameterIndex }: SignatureHelp,
  overloadIndex: number,
): HTMLElement[] {
  const { name, signature, parameters, documentation } = overloads[overloadIndex];
  const line = createElement('div', 'help-signature');
  if (overloads.length > 1)
    line.append(
      createElement('span', 'overload-number', `${overloadIndex + 1}/${overloads.length}`),
    );
  let offset = Math.max(0, signature.indexOf(`${name}(`));
  line.append(signature.slice(0, offset));
  for (const [index, parameter] of parameters.entries()) {
    const start = signature.indexOf(parameter, offset);
    line.append(
      signature.slice(offset, start),
      createElement('span', index === activeParameterIndex ? 'active-parameter' : '', parameter),
    );
    offset = start + parameter.length;
  }
  line.append(signature.slice(offset));
  return documentation ? [line, createHelpText(documentation)] : [line];
}

/** A tap on the tooltip shows the next overload. */
function createTooltip(help: SignatureHelp, pos: number): Tooltip {
  return {
    pos,
    above: true,
    create() {
      let overloadIndex = help.activeOverloadIndex;
      const dom = createElement('div', 'signature-help', ...renderOverload(help, overloadIndex));
      dom.role = 'tooltip';
      dom.addEventListener('mousedown', (event) => {
        event.preventDefault();
        overloadIndex = (overloadIndex + 1) % help.overloads.length;
        dom.replaceChildren(...renderOverload(help, overloadIndex));
      });
      return { dom, offset: { x: 0, y: 4 } };
    },
  };
}

/** Shows the called method from when an argument list is typed until the cursor leaves it. */
export function createSignatureHelp(queryService: QueryService): Extension {
  let isQueryPending = false;

  /** Asks again if the text or the cursor changed while the service was answering. */
  async function refreshTooltip(view: EditorView): Promise<void> {
    const { doc, selection } = view.state;
    isQueryPending = true;
    const help = await queryService('signatureHelp', selection.main.head).finally(
      () => (isQueryPending = false),
    );
    if (view.state.doc !== doc || !view.state.selection.eq(selection)) return refreshTooltip(view);
    view.dispatch({
      effects: setTooltip.of(
        help && view.hasFocus ? createTooltip(help, selection.main.head) : null,
      ),
    });
  }

  function handleUpdate({ view, state, docChanged, selectionSet }: ViewUpdate): void {
    const { head } = state.selection.main;
    const startsArgument = docChanged && /[(,]/.test(state.sliceDoc(head - 1, head));
    const isOutdated = state.field(tooltipField) !== null && (docChanged || selectionSet);
    if ((startsArgument || isOutdated) && !isQueryPending) void refreshTooltip(view);
  }

  return [
    tooltipField,
    EditorView.updateListener.of(handleUpdate),
    EditorView.focusChangeEffect.of((_state, isFocused) =>
      isFocused ? null : setTooltip.of(null),
    ),
  ];
}
