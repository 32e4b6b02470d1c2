import { compileProject } from '../compiler/compileProject';
import { createSceneRecord } from '../project/createProject';
import { addElement, removeElement, updateElement } from '../project/edits/elementEdits';
import { openTestSession } from '../project/testing/openTestSession';
import { getRecordsById } from '../project/testing/randomEdits';
import { startPendingEdit } from '../project/testing/startPendingEdit';
import { answerPrompt } from './answerPrompt';
import { Conversation } from './Conversation';
import { MAX_TEXT_LENGTH } from './tools/projectText';
import { listToolDefinitions, runTool } from './tools/projectTools';
import { loadCodeReference } from './tools/loadCodeReference';

const ADD_CONTROLLER = {
  action: 'set_behavior',
  target: 'Hero',
  name: 'platformerController',
  json: '{"jumpHeight": 4}',
};

async function openAssistant() {
  const { session, fileSystem, sceneId } = await openTestSession();
  const { store, history } = session;
  const hero = history.applyEdit((transaction) =>
    addElement(transaction, {
      kind: 'sprite',
      name: 'Hero',
      containerId: sceneId,
      transform: { pos: { x: 1, y: 2, z: 0 } },
    }),
  );
  await session.close();
  const context = {
    store,
    containerId: sceneId,
    language: 'en',
    compileProject,
    loadCodeReference,
  };
  const conversation = await Conversation.open(fileSystem, session);
  const propose = (...changes) =>
    runTool(context, 'propose_changes', { summary: 'Summary', changes });
  async function addProposal(...changes) {
    const { proposal, text } = await propose(...changes);
    if (!proposal) throw new Error(text);
    await conversation.addEntry({ role: 'assistant', text: '', proposal });
    return conversation.entries.getState().at(-1).id;
  }
  return { session, fileSystem, store, history, hero, context, conversation, propose, addProposal };
}

describe('a proposal', () => {
  test('is described in the user’s terms', async () => {
    const { proposal } = await (await openAssistant()).propose(ADD_CONTROLLER);
    expect(proposal.lines).toContainEqual({
      kind: 'added',
      text: 'Hero: add Platformer controller',
      details: ['Jump height: 4'],
    });
  });

  test('changes nothing until it is applied', async () => {
    const { store, addProposal } = await openAssistant();
    const original = getRecordsById(store);
    await addProposal(ADD_CONTROLLER);
    expect(getRecordsById(store)).toEqual(original);
  });

  test('is one undo entry, however many changes it has', async () => {
    const { store, history, conversation, addProposal } = await openAssistant();
    const original = getRecordsById(store);
    const blocks = {
      type: 'overlapBegin',
      args: { tag: 'coin' },
      children: [{ type: 'changeVariable', args: { variable: 'score' } }],
    };
    await conversation.applyProposal(
      await addProposal(
        ADD_CONTROLLER,
        {
          action: 'add_element',
          name: 'Coin',
          kind: 'sprite',
          json: '{"tags": ["coin"], "body": {"type": "static", "sensor": true}}',
        },
        { action: 'make_prefab', target: 'Coin' },
        { action: 'add_instance', name: 'Coin' },
        { action: 'add_variable', name: 'score', json: '0' },
        { action: 'add_blocks', target: 'Hero', json: JSON.stringify(blocks) },
      ),
    );
    const counts = ['element', 'prefab', 'variable', 'eventBlock'].map(
      (type) => store.listRecords(type).length,
    );
    history.undo();
    // The controller brings a joystick and a jump button.
    expect([counts, getRecordsById(store)]).toEqual([[6, 1, 1, 1], original]);
  });

  test('keeps the axes of a vector that it does not name', async () => {
    const { store, hero, conversation, addProposal } = await openAssistant();
    await conversation.applyProposal(
      await addProposal({
        action: 'update_element',
        target: 'Hero',
        json: '{"transform": {"pos": {"x": 7}}}',
      }),
    );
    expect(store.getRecord('element', hero.id).transform.pos).toEqual({ x: 7, y: 2, z: 0 });
  });

  test.each([
    ['changed', (transaction, id) => updateElement(transaction, id, { layer: 3 })],
    ['deleted', removeElement],
  ])('is outdated once its element is %s', async (_, edit) => {
    const { history, hero, conversation, addProposal } = await openAssistant();
    const entryId = await addProposal(ADD_CONTROLLER);
    history.applyEdit((transaction) => edit(transaction, hero.id));
    await expect(conversation.applyProposal(entryId)).rejects.toThrow('assistant.outdated');
  });

  test('is outdated if a pending edit deletes its element', async () => {
    const { history, hero, conversation, addProposal } = await openAssistant();
    const entryId = await addProposal(ADD_CONTROLLER);
    void startPendingEdit(history, (transaction) => removeElement(transaction, hero.id));
    await expect(conversation.applyProposal(entryId)).rejects.toThrow('assistant.outdated');
  });

  test('still applies after an unrelated edit and a restart', async () => {
    const { session, fileSystem, store, history, hero, addProposal } = await openAssistant();
    const entryId = await addProposal(ADD_CONTROLLER);
    history.applyEdit((transaction) => transaction.putRecord(createSceneRecord('Level 2')));
    await (await Conversation.open(fileSystem, session)).applyProposal(entryId);
    expect(store.getRecord('element', hero.id).behaviors).toHaveLength(1);
  });

  test.each([
    [
      'an unknown element',
      { ...ADD_CONTROLLER, target: 'Villain' },
      /No element is named "Villain". Existing: Hero/,
    ],
    ['an unknown parameter', { ...ADD_CONTROLLER, json: '{"wings": 2}' }, /wings/],
    [
      'a mass of 0',
      { action: 'update_element', target: 'Hero', json: '{"body": {"mass": 0}}' },
      /mass/,
    ],
    [
      'a path inside .git',
      { action: 'write_file', path: 'scripts/../.git/hooks/a.cs', source: '' },
      /neither a source file/,
    ],
    [
      'code that does not compile',
      { action: 'write_file', path: 'scripts/Hero.cs', source: 'class Hero {\n int x = 1\n}' },
      /scripts\/Hero.cs:2:/,
    ],
  ])('with %s is refused with the reason', async (_, change, reason) => {
    expect(await (await openAssistant()).propose(change)).toEqual({
      isError: true,
      text: expect.stringMatching(reason),
    });
  });

  test('flags a change of a workflow file', async () => {
    const { proposal } = await (
      await openAssistant()
    ).propose({ action: 'write_file', path: '.github/workflows/ci.yml', source: 'on: push' });
    expect(proposal.lines[0].file).toEqual({ before: '', after: 'on: push', isWorkflow: true });
  });
});

describe('the tools', () => {
  test('have schemas without unions or records, which Gemini rejects', () => {
    expect(JSON.stringify(listToolDefinitions())).not.toMatch(
      /anyOf|oneOf|propertyNames|additionalProperties/,
    );
  });

  test('read a large scene in parts', async () => {
    const { history, context } = await openAssistant();
    history.applyEdit((transaction) => {
      for (let index = 0; index < 1000; index += 1)
        addElement(transaction, {
          kind: 'sprite',
          name: `Brick ${index}`,
          containerId: context.containerId,
        });
    });
    const { text } = await runTool(context, 'read_scene', {});
    expect(text.length).toBeLessThan(MAX_TEXT_LENGTH + 100);
    expect(text).toMatch(/more lines: call the tool with start=\d+/);
  });

  test.each([
    ['properties', 'friction'],
    ['behaviors', 'jumpHeight'],
    ['blocks', 'overlapBegin'],
    ['code', 'ApplyImpulse'],
  ])('list the %s of the catalog', async (topic, query) => {
    expect(
      (await runTool((await openAssistant()).context, 'read_reference', { topic, query })).text,
    ).toContain(query);
  });
});

describe('answering a prompt', () => {
  async function answerWith(...changeByTurn) {
    const { context, hero } = await openAssistant();
    const requests = [];
    const sendChat = async (request) => {
      const input = { summary: 'Summary', changes: [changeByTurn[requests.push(request) - 1]] };
      return {
        text: 'Done',
        messages: [],
        toolCalls: [{ toolCallId: 'call', toolName: 'propose_changes', input }],
      };
    };
    return {
      requests,
      answer: await answerPrompt({
        ...context,
        selectedElementIds: [hero.id],
        entries: [{ role: 'user', text: 'Jump' }],
        sendChat,
      }),
    };
  }
  const invalidChange = { ...ADD_CONTROLLER, name: 'fly' };

  test('sends the selection', async () => {
    expect((await answerWith(ADD_CONTROLLER)).requests[0].system).toMatch(
      /# Selected elements\n.*"name":"Hero"/,
    );
  });

  test('returns an invalid patch to the model with its error', async () => {
    const { requests, answer } = await answerWith(invalidChange, ADD_CONTROLLER);
    expect(requests[1].messages.at(-1).content[0].output).toEqual({
      type: 'error-text',
      value: expect.stringContaining('"fly"'),
    });
    expect(answer.proposal.state).toBe('pending');
  });

  test('stops after three invalid patches', async () => {
    await expect(
      answerWith(invalidChange, invalidChange, invalidChange, ADD_CONTROLLER),
    ).rejects.toThrow('assistant.invalidPatch');
  });
});
