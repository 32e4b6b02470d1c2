import type { SlotDeclaration } from './BlockDeclaration';
import { declareBlocks } from './BlockDeclaration';

const CONDITION: SlotDeclaration = { name: 'condition', type: 'boolean' };

function declareLocalName(defaultName: string): SlotDeclaration {
  return { name: 'name', type: 'localName', default: defaultName, isConstant: true };
}

/** `elseIf` and `else` are the siblings that follow an `if`. */
export const CONTROL_BLOCKS = declareBlocks(
  { shape: 'container', category: 'control', icon: 'repeat' },
  {
    conditionBecomesTrue: { shape: 'event', category: 'event', icon: 'zap', slots: [CONDITION] },
    if: { icon: 'git-fork', slots: [CONDITION] },
    elseIf: { icon: 'git-fork', slots: [CONDITION] },
    else: { icon: 'git-fork' },
    wait: {
      shape: 'action',
      icon: 'timer',
      slots: [{ name: 'seconds', type: 'number', default: 1 }],
    },
    waitUntil: { shape: 'action', icon: 'hourglass', slots: [CONDITION] },
    waitFrame: { shape: 'action', icon: 'step-forward' },
    repeat: { slots: [{ name: 'count', type: 'number', default: 10 }] },
    forever: { icon: 'infinity' },
    while: { slots: [CONDITION] },
    forRange: {
      icon: 'list-ordered',
      slots: [
        declareLocalName('i'),
        { name: 'from', type: 'number', default: 1 },
        { name: 'to', type: 'number', default: 10 },
      ],
    },
    forEachTagged: {
      icon: 'tags',
      slots: [declareLocalName('target'), { name: 'tag', type: 'tag' }],
    },
    forEachItem: {
      icon: 'list',
      slots: [declareLocalName('item'), { name: 'list', type: 'list' }],
    },
    break: { shape: 'action', icon: 'log-out' },
    stop: { shape: 'action', icon: 'octagon-x' },
    return: {
      shape: 'action',
      icon: 'corner-down-left',
      slots: [{ name: 'value', type: 'storable' }],
    },
    comment: {
      shape: 'action',
      icon: 'message-square',
      slots: [{ name: 'text', type: 'text', default: '', isConstant: true }],
    },
    declareLocal: {
      shape: 'action',
      category: 'data',
      icon: 'square-plus',
      slots: [declareLocalName('temp'), { name: 'value', type: 'storable', default: 0 }],
    },
  },
);
