import type { AssetOfType, AssetRecord } from '@glowsmith/engine/project/records/asset';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';

import { ClipPlayer } from '../sheets/ClipPlayer';
import { Checkerboard } from './Checkerboard';
import { FontSample } from './FontSample';
import { ImagePreview } from './ImagePreview';
import { LazyModelViewer } from './LazyModelViewer';
import { MeasuredView } from './MeasuredView';
import { SoundPreview } from './SoundPreview';
import { useAssetFiles } from './useAssetFiles';

interface AssetViewerProps {
  asset: AssetRecord;
  /** The image of an animation, and the clip that plays. */
  sheetImage?: AssetRecord;
  clipIndex?: number;
}

/** Fills its parent with the large preview of an asset. */
export function AssetViewer({ asset, sheetImage, clipIndex = 0 }: AssetViewerProps): ReactElement {
  if (asset.type === 'image') return <ImagePreview image={asset} />;
  if (asset.type === 'sound') return <SoundPreview sound={asset} />;
  if (asset.type === 'glb') return <StoredModelViewer key={asset.contentHash} model={asset} />;
  return (
    <Checkerboard>
      <MeasuredView>
        {({ width, height }) => {
          const size = Math.min(width, height);
          if (asset.type === 'font')
            return <FontSample fontStyle={asset.style} fontSize={size / 2} />;
          return (
            sheetImage?.type === 'image' && (
              <ClipPlayer
                key={clipIndex}
                image={sheetImage}
                frames={asset.frames}
                clip={asset.clips[clipIndex]}
                size={size}
              />
            )
          );
        }}
      </MeasuredView>
    </Checkerboard>
  );
}

function StoredModelViewer({ model }: { model: AssetOfType<'glb'> }): ReactElement {
  const { readBytes } = useAssetFiles();
  const { data: bytes, error } = useQuery({
    queryKey: ['modelBytes', model.contentHash],
    queryFn: () => readBytes(model),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (error) return <ErrorState error={error} />;
  return bytes ? (
    <LazyModelViewer
      bytes={bytes}
      bounds={model.bounds}
      clips={model.clips}
      colliderShape={model.colliderShape}
    />
  ) : (
    <LoadingState />
  );
}
