import type { DocumentHistory } from '@glowsmith/engine/tools/DocumentHistory';
import type { ParameterName, SoundDocument } from '@glowsmith/engine/tools/sound/soundDocument';
import {
  PARAMETER_RANGES,
  SOUND_PRESETS,
  WAVE_SHAPES,
} from '@glowsmith/engine/tools/sound/soundDocument';
import { generateSound } from '@glowsmith/engine/tools/sound/soundTool';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { SectionCard } from '~/components/SectionCard';
import { useTranslator } from '~/hooks/useTranslator';
import { soundMakerMessages } from '~/locales/soundMaker';

import { PanelHeading } from '../frame/PanelHeading';
import { SliderRow } from '../frame/SliderRow';
import { TileRow } from '../frame/TileRow';

type LabelledParameter = ParameterName & keyof typeof soundMakerMessages;

const PRESET_ICONS = {
  pickupCoin: 'coins',
  jump: 'rabbit',
  laserShoot: 'zap',
  explosion: 'bomb',
  powerUp: 'chevrons-up',
  hitHurt: 'swords',
  blipSelect: 'mouse-pointer-click',
  random: 'dices',
} as const;
const PRESET_ROWS = [SOUND_PRESETS.slice(0, 4), SOUND_PRESETS.slice(4)];
const TONE_PARAMETERS: LabelledParameter[] = [
  'p_base_freq',
  'p_freq_ramp',
  'p_arp_mod',
  'p_lpf_freq',
  'p_vib_strength',
  'p_vib_speed',
];
const ENVELOPE_PARAMETERS: LabelledParameter[] = [
  'p_env_attack',
  'p_env_sustain',
  'p_env_decay',
  'p_env_punch',
  'sound_vol',
];

export function SoundControls({
  history,
}: {
  history: DocumentHistory<SoundDocument>;
}): ReactElement {
  const translate = useTranslator(soundMakerMessages);
  const {
    preset: activePreset,
    waveShape,
    parameters,
  } = useStore(history.state, ({ document }) => document);

  function renderSlider(name: LabelledParameter): ReactElement {
    return (
      <SliderRow
        key={name}
        label={translate(name)}
        value={parameters[name]}
        limits={PARAMETER_RANGES[name]}
        history={history}
        onChange={(value) =>
          history.updateDocument({ parameters: { ...history.document.parameters, [name]: value } })
        }
      />
    );
  }

  return (
    <>
      <PanelHeading title={translate('presets')} />
      {PRESET_ROWS.map((presets) => (
        <TileRow
          key={presets[0]}
          hasEqualWidths
          tiles={presets.map((preset) => ({
            label: translate(preset),
            icon: PRESET_ICONS[preset],
            isSelected: preset === activePreset,
            onPress: () => history.setDocument(generateSound(preset)),
          }))}
        />
      ))}
      <SectionCard title={translate('tone')} icon="audio-waveform">
        <SegmentedControl
          accessibilityLabel={translate('waveShape')}
          options={WAVE_SHAPES.map((value) => ({ value, label: translate(value) }))}
          value={waveShape}
          onChange={(value) => history.updateDocument({ waveShape: value })}
        />
        {TONE_PARAMETERS.map(renderSlider)}
      </SectionCard>
      <SectionCard title={translate('envelope')} icon="volume-2">
        {ENVELOPE_PARAMETERS.map(renderSlider)}
      </SectionCard>
    </>
  );
}
