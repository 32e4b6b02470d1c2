import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '~/components/Banner';
import { ModalSheet } from '~/components/overlays/ModalSheet';
import { useTranslator } from '~/hooks/useTranslator';
import { filesMessages } from '~/locales/files';

import { PreviewFrame } from './PreviewFrame';

const VIDEO_HEIGHT = 240;

export function VideoSheet({
  title,
  uri,
  onClose,
}: {
  title: string;
  uri: string;
  onClose(): void;
}): ReactElement {
  const translate = useTranslator(filesMessages);
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  return (
    <ModalSheet title={title} onClose={onClose}>
      {status === 'error' ? (
        <Banner tone="error" message={translate('videoError')} />
      ) : (
        <PreviewFrame>
          <VideoView player={player} nativeControls style={styles.video} />
        </PreviewFrame>
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: VIDEO_HEIGHT } });
