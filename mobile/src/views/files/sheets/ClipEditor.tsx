import { createClip, setFrameDuration } from '@glowsmith/engine/assets/sheets/clipEdits';
import { getClipDuration } from '@glowsmith/engine/assets/sheets/readSheetClips';
import { renameSheetClip } from '@glowsmith/engine/project/edits/clipRenaming';
import type { AssetOfType, SheetClip } from '@glowsmith/engine/project/records/asset';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Chip } from '~/atoms/Chip';
import { IconButton } from '~/atoms/IconButton';
import { useDialogs } from '~/contexts/DialogContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { commonMessages } from '~/locales/common';

import { NumberRow } from '../details/NumberRow';
import { useUpdateAsset } from '../details/useUpdateAsset';
import { ClipTimeline } from './ClipTimeline';
import { FramePickerSheet } from './FramePickerSheet';

const MIN_FRAMES_PER_SECOND = 0.1;
const MAX_FRAMES_PER_SECOND = 60;

interface ClipEditorProps {
  animation: AssetOfType<'animation'>;
  image: AssetOfType<'image'>;
  /** Is -1 if the animation has no clips. */
  clipIndex: number;
  onClipIndexChange(clipIndex: number): void;
}

export function ClipEditor({
  animation,
  image,
  clipIndex,
  onClipIndexChange,
}: ClipEditorProps): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const translateCommon = useTranslator(commonMessages);
  const navigation = useNavigation();
  const { promptText, showDialog } = useDialogs();
  const applyEdit = useApplyEdit();
  const updateAnimation = useUpdateAsset(animation);
  const gestureCallbacks = useGestureCallbacks();
  const { frames, clips } = animation;
  const clip: SheetClip | undefined = clips[clipIndex];

  const replaceClip = (newClip: SheetClip): void =>
    updateAnimation({ clips: clips.map((other) => (other === clip ? newClip : other)) });
  const pickFrames = (initialClip: SheetClip): Promise<SheetClip> =>
    showDialog((close) => (
      <FramePickerSheet image={image} frames={frames} clip={initialClip} onClose={close} />
    ));

  async function promptName(title: string, currentName = ''): Promise<string | undefined> {
    const isValid = (name: string): boolean =>
      name !== '' && (name === currentName || !clips.some((other) => other.name === name));
    const text = await promptText({
      title,
      label: translateCommon('name'),
      initialValue: currentName,
      validate: (name) => (isValid(name.trim()) ? null : translate('clipNameError')),
    });
    return text?.trim();
  }

  async function addClip(): Promise<void> {
    const name = await promptName(translate('newClip'));
    if (!name) return;
    updateAnimation({ clips: [...clips, await pickFrames(createClip(name, []))] });
    onClipIndexChange(clips.length);
  }

  async function renameClip(currentName: string): Promise<void> {
    const name = await promptName(translate('renameClip'), currentName);
    if (name)
      applyEdit((transaction) =>
        renameSheetClip(transaction, animation.id, { oldName: currentName, newName: name }),
      );
  }

  return (
    <>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {clips.map(({ name }, index) => (
            <Chip
              key={index}
              label={name}
              isSelected={index === clipIndex}
              onPress={() => onClipIndexChange(index)}
            />
          ))}
        </ScrollView>
        <IconButton
          variant="outline"
          icon="plus"
          accessibilityLabel={translate('newClip')}
          onPress={addClip}
        />
      </View>
      {clip ? (
        <Card>
          {clip.frames.length > 0 && (
            <>
              <ClipTimeline image={image} frames={frames} clip={clip} onChange={replaceClip} />
              <NumberRow
                {...gestureCallbacks}
                label={translate('framesPerSecond')}
                value={clip.frames.length / getClipDuration(clip)}
                min={MIN_FRAMES_PER_SECOND}
                max={MAX_FRAMES_PER_SECOND}
                step={1}
                onChange={(framesPerSecond) =>
                  replaceClip(setFrameDuration(clip, 1 / framesPerSecond))
                }
              />
            </>
          )}
          <View style={styles.row}>
            <Button
              icon="image-plus"
              label={translate('addFrames')}
              onPress={() => pickFrames(clip).then(replaceClip)}
              style={styles.fill}
            />
            <IconButton
              icon="pencil"
              accessibilityLabel={translate('renameClip')}
              onPress={() => renameClip(clip.name)}
            />
            <IconButton
              icon="trash"
              color="error"
              accessibilityLabel={translate('deleteClip')}
              onPress={() => updateAnimation({ clips: clips.filter((other) => other !== clip) })}
            />
          </View>
        </Card>
      ) : (
        <Card>
          <AppText color="mutedText">{translate('noClipsHint')}</AppText>
        </Card>
      )}
      <Button
        icon="grid-3x3"
        label={translate('sliceAgain')}
        onPress={() =>
          navigation.navigate('SheetSlicer', { imageId: image.id, animationId: animation.id })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
});
