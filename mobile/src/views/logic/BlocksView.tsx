import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { deferComponent } from '~/components/deferComponent';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { blockEditorMessages } from '~/locales/blocks';
import { logicMessages } from '~/locales/logic';
import { projectOptionMessages } from '~/locales/projectOptions';
import { BlockEditor } from '~/views/blocks/BlockEditor';
import { useSourceLanguage } from '~/views/blocks/source/useSourceLanguage';
import { EditorTopBar } from '~/views/editor/EditorTopBar';
import { VariablesPanel } from '~/views/variables/VariablesPanel';

import { useLogicState, useLogicStore } from './logicState';
import { LogicLayout } from './LogicLayout';
import { useBlockOwner } from './useBlockOwner';
import { useLogicSwitcher } from './useLogicSwitcher';

const SourceView = deferComponent(
  (): typeof import('~/views/blocks/source/SourceView') =>
    require('~/views/blocks/source/SourceView'),
  'SourceView',
);

const LogicSegments = memo(function LogicSegments(): ReactElement {
  const translate = useTranslator(logicMessages);
  const translateOption = useTranslator(projectOptionMessages);
  const logicStore = useLogicStore();
  const segment = useLogicState((state) => state.segment);
  const language = useSourceLanguage();
  return (
    <SegmentedControl
      accessibilityLabel={translate('view')}
      options={[
        { value: 'blocks', label: translate('blocks') },
        { value: 'source', label: translate('viewAs', { language: translateOption(language) }) },
        { value: 'variables', label: translate('variables') },
      ]}
      value={segment}
      onChange={(value) => logicStore.setState({ segment: value })}
    />
  );
});

/** The blocks of one owner, the same blocks as code, and the variables that they can use. */
export function BlocksView(): ReactElement {
  const translate = useTranslator(logicMessages);
  const translateBlocks = useTranslator(blockEditorMessages);
  const logicStore = useLogicStore();
  const segment = useLogicState((state) => state.segment);
  const owner = useBlockOwner();
  const openSwitcher = useLogicSwitcher();
  const subtitle = useProjectSelector((reader) => {
    if (owner.recordType === 'customBlock') return translateBlocks('customBlock');
    const container =
      owner.recordType === 'element'
        ? (reader.findRecord('scene', owner.containerId) ??
          reader.findRecord('prefab', owner.containerId))
        : undefined;
    return `${container?.name ?? translate('scene')} · ${translate('eventCount', { count: reader.listOwnedBy('eventBlock', owner.id).length })}`;
  });

  const segments = <LogicSegments />;
  return (
    <View style={styles.fill}>
      <EditorTopBar
        title={owner.name}
        subtitle={subtitle}
        onTitlePress={openSwitcher}
        onBack={
          owner.recordType === 'customBlock'
            ? () => logicStore.setState({ customBlockId: null, selection: null })
            : undefined
        }
      />
      {segment === 'blocks' && <BlockEditor key={owner.id} owner={owner} segments={segments} />}
      {segment === 'source' && <SourceView owner={owner} segments={segments} />}
      {segment === 'variables' && (
        <LogicLayout segments={segments}>
          <VariablesPanel elementId={owner.recordType === 'element' ? owner.id : null} />
        </LogicLayout>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
