import { MIN_LARGE_SELECTION_COUNT } from '@glowsmith/engine/editor/largeSelection';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';
import { act, create } from 'react-test-renderer';

import { ProjectContext } from '~/contexts/ProjectContext';

import { useEditElements } from './useEditElements';

const mockShowError = jest.fn();
jest.mock('~/contexts/ToastContext', () => ({ useToast: () => ({ showError: mockShowError }) }));

/** The clock advances 1 ms for each reading, so a large edit takes several slices. */
function renderHook(elementCount = MIN_LARGE_SELECTION_COUNT) {
  const session = createTestProject();
  const ids = Array.from({ length: elementCount }, () => session.add().id);
  const onRender = jest.fn();
  function Probe() {
    onRender(useEditElements(ids));
    return null;
  }
  act(
    () =>
      void create(
        <ProjectContext value={{ session }}>
          <Probe />
        </ProjectContext>,
      ),
  );
  let time = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
  const [editElements] = onRender.mock.lastCall;
  return {
    history: session.history,
    editElements,
    setLayer: (layer) =>
      editElements((transaction, id) => updateElement(transaction, id, { layer })),
    listLayers: () => [...new Set(ids.map((id) => session.store.getRecord('element', id).layer))],
  };
}

const REFUSAL = new Error('Refused');
function refuseEdit() {
  throw REFUSAL;
}

afterEach(() => jest.restoreAllMocks());

test('a large selection is edited in slices', async () => {
  const { history, setLayer, listLayers } = renderHook();
  setLayer(1);
  expect(history.hasPendingEdit).toBe(true);
  await history.waitForPendingEdit();
  expect(listLayers()).toEqual([1]);
});

test('a value that is set during a pending edit is applied after it', async () => {
  const { history, setLayer, listLayers } = renderHook();
  setLayer(1);
  setLayer(2);
  await history.waitForPendingEdit();
  expect(listLayers()).toEqual([2]);
  history.undo();
  await history.waitForPendingEdit();
  expect(listLayers()).toEqual([1]);
});

test('a refused edit of a large selection shows a toast', async () => {
  const { editElements } = renderHook();
  await act(async () => editElements(refuseEdit));
  expect(mockShowError).toHaveBeenCalledWith(REFUSAL);
});

test('a refused edit of a small selection throws', () => {
  const { editElements } = renderHook(2);
  expect(() => editElements(refuseEdit)).toThrow(REFUSAL);
});
