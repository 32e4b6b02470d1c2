import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import type { ReactElement } from 'react';

import { IconButton } from '~/atoms/IconButton';
import { useTranslator } from '~/hooks/useTranslator';
import { assetDetailsMessages } from '~/locales/assetDetails';

import type { SoundPlayback } from './useSoundPlayback';

interface SoundButtonProps {
  sound: AssetOfType<'sound'>;
  playback: SoundPlayback;
  variant?: 'outline' | 'filled';
}

export function SoundButton({
  sound,
  playback,
  variant = 'outline',
}: SoundButtonProps): ReactElement {
  const translate = useTranslator(assetDetailsMessages);
  const isPlaying = playback.playingSound?.id === sound.id;
  return (
    <IconButton
      variant={variant}
      icon={isPlaying ? 'square' : 'play'}
      accessibilityLabel={translate(isPlaying ? 'stopSound' : 'playSound')}
      onPress={() => playback.toggleSound(sound)}
    />
  );
}
