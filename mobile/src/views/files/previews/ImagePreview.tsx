import type { AssetOfType } from '@glowsmith/engine/project/records/asset';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ErrorState } from '~/components/ErrorState';

import { Checkerboard } from './Checkerboard';
import { useImageUri } from './useImageUri';

export function ImagePreview({ image }: { image: AssetOfType<'image'> }): ReactElement {
  const { data: uri, error } = useImageUri(image);
  if (error) return <ErrorState error={error} />;
  return (
    <Checkerboard>
      <Image source={uri} contentFit="contain" style={styles.image} />
    </Checkerboard>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
