import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { GUIDE_STEPS, GuideProgress } from './GuideProgress';

function createProgress() {
  const project = createTestProject();
  const progress = new GuideProgress(project.store);
  progress.getStepIndex();
  return { ...project, progress, getStepKey: () => GUIDE_STEPS[progress.getStepIndex()].key };
}

test('adding an element completes the first step', () => {
  const { add, progress, getStepKey } = createProgress();
  progress.subscribe(() => undefined);
  add();
  expect(getStepKey()).toBe('addBehavior');
});

test('undoing the only element returns to the first step', () => {
  const { add, history, progress, getStepKey } = createProgress();
  progress.subscribe(() => undefined);
  add();
  history.undo();
  expect(getStepKey()).toBe('addElement');
});

test('an element that was added without a subscription counts', () => {
  const { add, getStepKey } = createProgress();
  add();
  expect(getStepKey()).toBe('addBehavior');
});

test('an edit does not list the records of the project', () => {
  const { add, store, progress } = createProgress();
  progress.subscribe(progress.getStepIndex);
  const listAllRecords = jest.spyOn(store, 'listAllRecords');
  add();
  expect(listAllRecords).not.toHaveBeenCalled();
});
