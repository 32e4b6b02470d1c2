import { createSceneRecord } from '@glowsmith/engine/project/createProject';
import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';
import { SLICE_MILLISECONDS } from '@glowsmith/engine/tasks/steps';
import { act, create } from 'react-test-renderer';

import { ProjectContext } from '~/contexts/ProjectContext';

import { useHasPendingEdit } from './useHasPendingEdit';

function renderHook() {
  const session = createTestProject();
  const onRender = jest.fn();
  function Probe() {
    onRender(useHasPendingEdit());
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
  return { history: session.history, listValues: () => onRender.mock.calls.flat() };
}

function* addScenes(transaction) {
  for (const name of ['Cave', 'Forest']) {
    transaction.putRecord(createSceneRecord(name));
    yield;
  }
}

afterEach(() => jest.useRealTimers());

test('an edit of several slices is pending until it ends', async () => {
  jest.useFakeTimers();
  const { history, listValues } = renderHook();
  await act(async () => {
    void history.applyEditInSlices(function* (transaction) {
      jest.setSystemTime(Date.now() + SLICE_MILLISECONDS);
      yield* addScenes(transaction);
    });
  });
  await act(async () => history.finishPendingEdit());
  expect(listValues()).toEqual([false, true, false]);
});

test('an edit of one slice does not render', async () => {
  jest.useFakeTimers();
  const { history, listValues } = renderHook();
  await act(() => history.applyEditInSlices(addScenes));
  expect(listValues()).toEqual([false]);
});
