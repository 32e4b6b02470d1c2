import { joinPath } from '@glowsmith/engine/files/paths';
import { createId } from '@glowsmith/engine/project/primitives';
import type { SoundDocument } from '@glowsmith/engine/tools/sound/soundDocument';
import { renderSound } from '@glowsmith/engine/tools/sound/soundTool';
import type { ToolSession } from '@glowsmith/engine/tools/ToolSession';
import { useEffect, useState } from 'react';

import { useServices } from '~/contexts/ServicesContext';
import { useToast } from '~/contexts/ToastContext';

export interface SoundPreview {
  positionSeconds: number;
  playSound(): void;
}

/** Plays the sound after each edit, undo and redo, in place of the one before. */
export function useSoundPreview({
  history,
  environment: { encoder },
}: ToolSession<SoundDocument>): SoundPreview {
  const { audio, fileSystem, cacheDirectory } = useServices();
  const { showError } = useToast();
  // Each request is a new object, so that the same sound can play again.
  const [request, setRequest] = useState<{ document: SoundDocument } | null>(null);
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEffect(
    () =>
      history.state.subscribe(({ committedDocument }, previous) => {
        if (committedDocument !== previous.committedDocument)
          setRequest({ document: committedDocument });
      }),
    [history],
  );

  useEffect(() => {
    if (!request) return;
    const path = joinPath(cacheDirectory, `sound-${createId()}.wav`);
    let isSuperseded = false;
    const playback = renderSound(request.document, encoder)
      .then(({ bytes }) => fileSystem.writeBytes(path, bytes))
      .then(() =>
        isSuperseded
          ? undefined
          : audio.playFile(path, (status) =>
              setPositionSeconds(status.hasFinished ? 0 : status.positionSeconds),
            ),
      )
      .catch(showError);
    return () => {
      isSuperseded = true;
      void playback
        .then((sound) => sound?.stop())
        .then(() => fileSystem.remove(path))
        .catch(showError);
    };
  }, [audio, cacheDirectory, encoder, fileSystem, request, showError]);

  return { positionSeconds, playSound: () => setRequest({ document: history.document }) };
}
