import { createSceneRecord } from '@glowsmith/engine/project/createProject';
import { openTestSession } from '@glowsmith/engine/project/testing/openTestSession';
import { act, create } from 'react-test-renderer';

import { ProjectContext } from '~/contexts/ProjectContext';

import { useProjectSelector } from './useProjectSelector';

async function renderSceneNames() {
  const { session } = await openTestSession();
  const onRender = jest.fn();
  function SceneNames() {
    onRender(useProjectSelector((reader) => reader.listRecords('scene').map(({ name }) => name)));
    return null;
  }
  act(
    () =>
      void create(
        <ProjectContext value={{ session }}>
          <SceneNames />
        </ProjectContext>,
      ),
  );
  return { onRender, runEdit: (edit) => act(() => void session.store.runEdit(edit)) };
}

test('an edit that changes the selection renders it', async () => {
  const { onRender, runEdit } = await renderSceneNames();
  runEdit((transaction) => transaction.putRecord(createSceneRecord('Cave')));
  expect(onRender).toHaveBeenLastCalledWith(['Main', 'Cave']);
});

test('an edit that leaves the selection equal does not render', async () => {
  const { onRender, runEdit } = await renderSceneNames();
  runEdit((transaction) => transaction.putRecord({ ...transaction.getProject(), name: 'Renamed' }));
  expect(onRender).toHaveBeenCalledTimes(1);
});
