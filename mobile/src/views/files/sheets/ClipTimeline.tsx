import {
  moveClipFrame,
  removeClipFrame,
  setFrameDuration,
} from '@glowsmith/engine/assets/sheets/clipEdits';
import type { AssetOfType, SheetClip, SheetFrame } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { DirectionView } from '~/atoms/DirectionView';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';
import { commonMessages } from '~/locales/common';

import { FrameTile, MIN_FRAME_TILE_WIDTH } from './FrameTile';

const MAX_FRAME_MILLISECONDS = 60_000;

interface ClipTimelineProps {
  image: AssetOfType<'image'>;
  frames: readonly SheetFrame[];
  clip: SheetClip;
  onChange(clip: SheetClip): void;
}

/** The frames of a clip in playing order. A tap on one offers its duration, position and removal. */
export function ClipTimeline({ image, frames, clip, onChange }: ClipTimelineProps): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const translateCommon = useTranslator(commonMessages);
  const { showActionMenu, promptNumber } = useDialogs();
  const getMilliseconds = (position: number): number =>
    Math.round(clip.frames[position].durationSeconds * 1000);

  async function promptDuration(position: number): Promise<void> {
    const milliseconds = await promptNumber({
      title: translate('frameDuration'),
      value: getMilliseconds(position),
      min: 1,
      max: MAX_FRAME_MILLISECONDS,
      isInteger: true,
    });
    if (milliseconds !== null) onChange(setFrameDuration(clip, milliseconds / 1000, position));
  }

  function showFrameMenu(title: string, position: number): void {
    showActionMenu({
      title,
      actions: [
        {
          label: translate('duration'),
          subtitle: translate('milliseconds', { value: getMilliseconds(position) }),
          icon: 'timer',
          onPress: () => promptDuration(position),
        },
        {
          label: translate('moveEarlier'),
          icon: 'move-left',
          isDisabled: position === 0,
          onPress: () => onChange(moveClipFrame(clip, position, position - 1)),
        },
        {
          label: translate('moveLater'),
          icon: 'move-right',
          isDisabled: position === clip.frames.length - 1,
          onPress: () => onChange(moveClipFrame(clip, position, position + 1)),
        },
        {
          label: translateCommon('remove'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => onChange(removeClipFrame(clip, position)),
        },
      ],
    });
  }

  return (
    <DirectionView direction="ltr">
      <FlatList
        horizontal
        data={clip.frames}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: { index }, index: position }) => {
          const label = translate('frameNumber', { number: index + 1 });
          return (
            frames[index] && (
              <FrameTile
                image={image}
                frame={frames[index]}
                width={MIN_FRAME_TILE_WIDTH}
                accessibilityLabel={label}
                caption={translate('milliseconds', { value: getMilliseconds(position) })}
                onPress={() => showFrameMenu(label, position)}
              />
            )
          );
        }}
      />
    </DirectionView>
  );
}
