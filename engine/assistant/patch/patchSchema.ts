import { z } from 'zod';

import { ELEMENT_KINDS } from '../../catalog/elements/elementKinds';

const MAX_OPERATION_COUNT = 500;

/** What each action does, in the words that a model reads. */
export const ACTION_DESCRIPTIONS = {
  add_scene: 'name; optional json',
  update_scene: 'json {gravity, physicsIterations, backgroundColor, environment}',
  add_element: 'name, kind; optional parent, json',
  update_element:
    'target, json {name, layer, visible, tags, transform {pos, rot, scale}, props, body, animation}; body null removes the body',
  remove_element: 'target',
  make_prefab: 'target; the prefab takes its name',
  add_instance: 'name of a prefab; optional parent, json',
  set_behavior:
    'target, name of a behavior; optional json with its parameters. Adds the behavior or updates it',
  remove_behavior: 'target, name of a behavior',
  add_variable:
    'name, json with the initial number, text, boolean or list. Global unless target (an element) or scene is given',
  remove_variable: 'name',
  add_blocks:
    'json with one event block {type, args, children}; optional target, without which the scene owns it',
  remove_blocks: 'name holding the id of an event block',
  write_file: 'path below scripts/ or of a CI workflow, source with the whole text',
  remove_file: 'path',
  attach_script: 'target, path; optional json with public fields',
};

export type PatchAction = keyof typeof ACTION_DESCRIPTIONS;

// Flat, with free-form values as JSON text, because Gemini rejects unions and records.
const operationSchema = z.object({
  action: z.enum(Object.keys(ACTION_DESCRIPTIONS) as PatchAction[]).describe(
    Object.entries(ACTION_DESCRIPTIONS)
      .map(([action, fields]) => `${action}: ${fields}.`)
      .join('\n'),
  ),
  scene: z
    .string()
    .optional()
    .describe('Name or id of a scene or prefab. Defaults to the open one.'),
  target: z
    .string()
    .optional()
    .describe('Name or id of an element, which an earlier change may have added.'),
  name: z.string().optional(),
  kind: z.enum(ELEMENT_KINDS).optional(),
  parent: z.string().optional().describe('Name or id of the parent element.'),
  path: z.string().optional(),
  source: z.string().optional(),
  json: z
    .string()
    .optional()
    .describe('JSON text. A reference to a record may be its name or its id.'),
});
export type PatchOperation = z.infer<typeof operationSchema>;

export const patchSchema = z.object({
  summary: z.string().max(300).describe('One line for the user, in their language.'),
  changes: z.array(operationSchema).min(1).max(MAX_OPERATION_COUNT),
});
export type Patch = z.infer<typeof patchSchema>;
