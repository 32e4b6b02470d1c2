import { createBlock } from '@glowsmith/engine/blocks/blockBuilder';
import type { PaletteEntry, PaletteRequest } from '@glowsmith/engine/blocks/blockPalette';
import { adaptToScope, listPaletteEntries } from '@glowsmith/engine/blocks/blockPalette';
import type { BlockScope } from '@glowsmith/engine/blocks/blockScope';
import { createScriptScope } from '@glowsmith/engine/blocks/blockScope';
import { describeBlock } from '@glowsmith/engine/blocks/blockSentence';
import { CODE_CALL, CUSTOM_CALL } from '@glowsmith/engine/blocks/declarations/callBlocks';
import type { SharedSignature } from '@glowsmith/engine/compiler/languageFrontEnd';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import type { Block } from '@glowsmith/engine/project/records/blocks';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useProjectCompiler } from '~/hooks/useProjectCompiler';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';

import { useBlockTexts } from '../useBlockTexts';

export interface PaletteItem extends PaletteEntry {
  /** `block` as it will look in the owner's scripts. */
  preview: Block;
  label: string;
  help: string;
}

/** The scope of a new, empty script of the owner. */
function createOwnerScope(reader: ProjectReader, ownerId: string): BlockScope {
  const containerId = reader.findRecord('element', ownerId)?.containerId ?? ownerId;
  return createScriptScope(
    reader,
    reader.findRecord('customBlock', ownerId) ?? {
      ...createBlock('start'),
      recordType: 'eventBlock',
      ownerId,
      containerId,
      order: '',
    },
  );
}

function useCodeFunctions(): readonly SharedSignature[] | undefined {
  const session = useProjectSession();
  const compiler = useProjectCompiler();
  return useQuery({
    queryKey: ['codeFunctions', session.filesDirectory],
    queryFn: async () => (await compiler.compileProject()).codeFunctions,
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function usePaletteItems({ ownerId, slotType }: PaletteRequest): {
  scope: BlockScope;
  items: PaletteItem[];
} {
  const { store } = useProjectSession();
  const texts = useBlockTexts();
  const translate = useTranslator(blockEditorMessages);
  const codeFunctions = useCodeFunctions();
  return useMemo(() => {
    const scope = createOwnerScope(store, ownerId);
    const items = listPaletteEntries(store, { ownerId, slotType, codeFunctions }).map((entry) => {
      const { key, behaviorKey } = entry.declaration;
      const preview = adaptToScope(scope, entry.block);
      const help =
        key === CUSTOM_CALL
          ? translate('customHelp')
          : key === CODE_CALL
            ? translate('codeHelp')
            : texts.findText(`${key}.help`);
      return {
        ...entry,
        preview,
        label: describeBlock(texts, scope, preview),
        help: [behaviorKey && texts.getSetLabel(behaviorKey), help].filter(Boolean).join(' · '),
      };
    });
    return { scope, items };
  }, [store, ownerId, slotType, codeFunctions, texts, translate]);
}
