import type { KeyframeClip } from '@glowsmith/engine/catalog/elements/animation';
import { listClipNames } from '@glowsmith/engine/project/clipNames';
import { renameKeyframeClip } from '@glowsmith/engine/project/edits/clipRenaming';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { createUniqueName, parseName } from '@glowsmith/engine/project/edits/recordNames';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/ChipRow';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { inspectorMessages } from '~/locales/inspector';

import { KeyframeEditor } from './KeyframeEditor';

const NEW_CLIP_DURATION_SECONDS = 2;

/** An element's keyframe clips, with the editor of the open one. */
export function KeyframeClips({ elementId }: { elementId: string }): ReactElement | null {
  const { store, history } = useProjectSession();
  const { promptText } = useDialogs();
  const labels = useCatalogLabels();
  const translate = useTranslator(inspectorMessages);
  const translateCommon = useTranslator(commonMessages);
  const animation = useProjectSelector(
    (reader) => reader.findRecord('element', elementId)?.animation,
  );
  const [openIndex, setOpenIndex] = useState(0);
  if (!animation) return null;
  const { keyframeClips, clip: startClipName } = animation;
  const openClip = keyframeClips.at(Math.min(openIndex, keyframeClips.length - 1));

  function listNames(): string[] {
    return listClipNames(store, store.getRecord('element', elementId));
  }

  function writeClips(clips: KeyframeClip[], clip: string): void {
    history.applyEdit((transaction) =>
      updateElement(transaction, elementId, { animation: { keyframeClips: clips, clip } }),
    );
  }

  function addClip(): void {
    const name = createUniqueName(`${translate('clipName')} 1`, listNames());
    writeClips(
      [...keyframeClips, { name, duration: NEW_CLIP_DURATION_SECONDS, tracks: {} }],
      startClipName || name,
    );
    setOpenIndex(keyframeClips.length);
  }

  /** A `replacement` of null removes the clip. */
  function replaceClip(clip: KeyframeClip, replacement: KeyframeClip | null): void {
    const clips = keyframeClips.flatMap((other) => (other === clip ? (replacement ?? []) : other));
    writeClips(clips, !replacement && startClipName === clip.name ? '' : startClipName);
  }

  function promptName(clip: KeyframeClip): void {
    const otherNames = listNames().filter((name) => name !== clip.name);
    void promptText({
      title: translateCommon('rename'),
      label: translateCommon('name'),
      initialValue: clip.name,
      onSubmit: (text) =>
        history.applyEdit((transaction) =>
          renameKeyframeClip(transaction, elementId, {
            oldName: clip.name,
            newName: parseName(text, otherNames),
          }),
        ),
    });
  }

  return (
    <>
      <PropertyRow label={labels.getPropertyLabel('animation', 'keyframeClips')} layout="stacked">
        <ChipRow>
          {keyframeClips.map((clip, index) => (
            <Chip
              key={clip.name}
              label={clip.name}
              isSelected={clip === openClip}
              onPress={() => setOpenIndex(index)}
            />
          ))}
          <Chip label={translate('newClip')} icon="plus" onPress={addClip} />
        </ChipRow>
      </PropertyRow>
      {openClip && (
        <>
          <KeyframeEditor
            key={openClip.name}
            elementId={elementId}
            clip={openClip}
            onChange={(clip) => replaceClip(openClip, clip)}
          />
          <ChipRow>
            <Chip
              label={translateCommon('rename')}
              icon="pencil"
              onPress={() => promptName(openClip)}
            />
            <Chip
              label={translateCommon('delete')}
              icon="trash"
              onPress={() => replaceClip(openClip, null)}
            />
          </ChipRow>
        </>
      )}
    </>
  );
}
