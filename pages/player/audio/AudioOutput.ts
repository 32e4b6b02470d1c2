import type { AssetOfType } from '@glowsmith/engine/project/records/asset';

import type { FileCache } from '../FileCache';
import { decodeSound } from './decodeSound';

type SoundAsset = AssetOfType<'sound'>;
type VolumeChannel = 'master' | 'music' | 'effects';

/** Beyond this many effects at once, the oldest one stops. */
export const MAX_EFFECT_COUNT = 32;
/** Longer sounds are decoded when they first play, because decoded audio takes 23 MB a minute. */
const MAX_PRELOADED_SECONDS = 10;

interface Voice {
  asset: SoundAsset;
  source: AudioBufferSourceNode;
  gain: GainNode;
}

/** Overlapping sound effects and one looping piece of music. */
export class AudioOutput {
  private readonly context = new AudioContext();
  private readonly gains: Record<VolumeChannel, GainNode> = {
    master: this.context.createGain(),
    music: this.context.createGain(),
    effects: this.context.createGain(),
  };
  private readonly buffers = new Map<string, Promise<AudioBuffer | null>>();
  private readonly effects = new Set<Voice>();
  private music: Voice | null = null;
  private isRunning = false;

  constructor(private readonly files: FileCache) {
    this.gains.music.connect(this.gains.master);
    this.gains.effects.connect(this.gains.master);
    this.gains.master.connect(this.context.destination);
    // A browser keeps a page silent until its first gesture.
    for (const type of ['pointerup', 'keydown'])
      window.addEventListener(type, () => this.setRunning(this.isRunning));
    this.setRunning(false);
  }

  async preloadSound(asset: SoundAsset): Promise<void> {
    if (asset.durationSeconds <= MAX_PRELOADED_SECONDS) await this.getBuffer(asset);
  }

  /** Sounds hold their position while the output is not running. */
  setRunning(isRunning: boolean): void {
    this.isRunning = isRunning;
    void (isRunning ? this.context.resume() : this.context.suspend());
  }

  setVolume(channel: VolumeChannel, volume: number): void {
    this.gains[channel].gain.value = volume;
  }

  playEffect(asset: SoundAsset, volume: number, pitch: number): void {
    if (this.effects.size === MAX_EFFECT_COUNT) this.stopVoice(this.effects.values().next().value!);
    const voice = this.startVoice(asset, 'effects', volume);
    voice.source.playbackRate.value = pitch;
    this.effects.add(voice);
  }

  stopEffects(): void {
    for (const voice of this.effects) this.stopVoice(voice);
  }

  /** Music that is already playing goes on, at the new volume. */
  playMusic(asset: SoundAsset, volume: number): void {
    if (this.music?.asset.id !== asset.id) {
      this.stopMusic();
      this.music = this.startVoice(asset, 'music', volume);
      this.music.source.loop = true;
    }
    this.music.gain.gain.value = volume;
  }

  stopMusic(): void {
    if (this.music) this.stopVoice(this.music);
  }

  /** Silences everything, restores the volumes, and frees the sounds that the file cache has dropped. */
  reset(): void {
    this.stopEffects();
    this.stopMusic();
    for (const gain of Object.values(this.gains)) gain.gain.value = 1;
    for (const contentHash of this.buffers.keys())
      if (!this.files.hasFile(contentHash)) this.buffers.delete(contentHash);
  }

  private startVoice(asset: SoundAsset, channel: VolumeChannel, volume: number): Voice {
    const voice = {
      asset,
      source: this.context.createBufferSource(),
      gain: this.context.createGain(),
    };
    voice.gain.gain.value = volume;
    voice.source.connect(voice.gain).connect(this.gains[channel]);
    voice.source.onended = () => this.stopVoice(voice);
    void this.getBuffer(asset).then((buffer) => {
      if (!buffer || (voice !== this.music && !this.effects.has(voice)))
        return this.stopVoice(voice);
      voice.source.buffer = buffer;
      voice.source.start();
    });
    return voice;
  }

  private stopVoice(voice: Voice): void {
    if (voice.source.buffer) voice.source.stop();
    voice.gain.disconnect();
    this.effects.delete(voice);
    if (voice === this.music) this.music = null;
  }

  private getBuffer(asset: SoundAsset): Promise<AudioBuffer | null> {
    const buffer =
      this.buffers.get(asset.contentHash) ??
      this.files.decodeFile(asset, (bytes) => decodeSound(this.context, bytes));
    this.buffers.set(asset.contentHash, buffer);
    return buffer;
  }
}
