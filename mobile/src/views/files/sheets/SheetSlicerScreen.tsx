import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import { addAnimation } from '@glowsmith/engine/assets/edits/assetEdits';
import { createClip, limitClipFrames } from '@glowsmith/engine/assets/sheets/clipEdits';
import { DEFAULT_CLIP_NAME } from '@glowsmith/engine/assets/sheets/readSheetClips';
import type { SheetGrid } from '@glowsmith/engine/assets/sheets/sliceSheet';
import { sliceSheet, suggestSheetGrid } from '@glowsmith/engine/assets/sheets/sliceSheet';
import type { AssetOfType, SheetFrame } from '@glowsmith/engine/project/records/asset';
import { findAsset } from '@glowsmith/engine/render/findAsset';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Banner } from '~/components/Banner';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { filesMessages } from '~/locales/files';
import type { FilesRouteParams } from '~/navigation/routes/filesRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';

import { NumberRow } from '../details/NumberRow';
import { PreviewScreen } from '../details/PreviewScreen';
import { ThumbnailFrame } from '../thumbnails/ThumbnailFrame';
import { ClipPlayer } from './ClipPlayer';
import { SlicedSheet } from './SlicedSheet';

const PLAYER_SIZE = 56;
const GRID_FIELDS = [
  { key: 'columnCount', label: 'columns', min: 1 },
  { key: 'rowCount', label: 'rows', min: 1 },
  { key: 'margin', label: 'margin', min: 0 },
  { key: 'spacing', label: 'spacing', min: 0 },
] as const;

function trySlicing(
  image: AssetOfType<'image'>,
  grid: SheetGrid,
): { frames: SheetFrame[]; error?: unknown } {
  try {
    return { frames: sliceSheet(image, grid) };
  } catch (error) {
    return { frames: [], error };
  }
}

/** Cuts an image into a new animation, or replaces the frames of an existing one. */
export function SheetSlicerScreen({
  route: { params },
}: RouteProps<FilesRouteParams, 'SheetSlicer'>): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const translateFiles = useTranslator(filesMessages);
  const getErrorText = useErrorText();
  const navigation = useNavigation();
  const { store } = useProjectSession();
  const applyEdit = useApplyEdit();
  const [image] = useState(() => store.getRecord('asset', params.imageId) as AssetOfType<'image'>);
  const animation = findAsset(store, 'animation', params.animationId ?? null);
  const [grid, setGrid] = useState(() => suggestSheetGrid(image, animation?.frames));
  const { frames, error } = trySlicing(image, grid);
  const clip = createClip(DEFAULT_CLIP_NAME, [...frames.keys()]);

  function saveFrames(): void {
    if (animation) {
      const clips = animation.clips.map((existingClip) =>
        limitClipFrames(existingClip, frames.length),
      );
      applyEdit((transaction) => transaction.putRecord({ ...animation, frames, clips }));
      return navigation.goBack();
    }
    const newAnimation = applyEdit((transaction) =>
      addAnimation(transaction, image, { frames, clips: [clip] }),
    );
    if (newAnimation)
      navigation.dispatch(StackActions.popTo('Asset', { assetId: newAnimation.id }));
  }

  return (
    <PreviewScreen
      title={translate('slice')}
      subtitle={getAssetName(image)}
      preview={<SlicedSheet image={image} frames={frames} />}
      primaryAction={
        <Button
          variant="filled"
          icon="film"
          label={translate(animation ? 'apply' : 'createAnimation')}
          isDisabled={!!error}
          onPress={saveFrames}
        />
      }
    >
      {error ? (
        <Banner tone="error" message={getErrorText(error)} />
      ) : (
        <Card style={styles.summary}>
          <ThumbnailFrame size={PLAYER_SIZE}>
            <ClipPlayer image={image} frames={frames} clip={clip} size={PLAYER_SIZE} />
          </ThumbnailFrame>
          <View style={styles.texts}>
            <AppText variant="label">
              {translateFiles('frameCount', { count: frames.length })}
            </AppText>
            <AppText variant="caption" color="mutedText">
              {translate('frameSize', { width: frames[0].width, height: frames[0].height })}
            </AppText>
          </View>
        </Card>
      )}
      <Card>
        {GRID_FIELDS.map(({ key, label, min }) => (
          <NumberRow
            key={key}
            isInteger
            label={translate(label)}
            value={grid[key]}
            min={min}
            onChange={(value) => setGrid((current) => ({ ...current, [key]: value }))}
          />
        ))}
      </Card>
    </PreviewScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
