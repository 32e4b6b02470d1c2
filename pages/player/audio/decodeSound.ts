const OPUS_SIGNATURE = 'OpusHead';
/** An Ogg stream names its codec within this many bytes. */
const HEADER_BYTE_COUNT = 64;

async function decodeOgg(
  context: BaseAudioContext,
  bytes: Uint8Array,
  isOpus: boolean,
): Promise<AudioBuffer> {
  const decoder = isOpus
    ? new (await import('ogg-opus-decoder')).OggOpusDecoder()
    : new (await import('@wasm-audio-decoders/ogg-vorbis')).OggVorbisDecoder();
  await decoder.ready;
  try {
    const { channelData, samplesDecoded, sampleRate } = await decoder.decodeFile(bytes);
    const buffer = context.createBuffer(channelData.length, samplesDecoded, sampleRate);
    channelData.forEach((samples, channel) => buffer.getChannelData(channel).set(samples));
    return buffer;
  } finally {
    decoder.free();
  }
}

/** Decodes WAV, MP3 or Ogg. WebKit before iOS 18.4 has no Ogg decoder, so one is bundled. */
export async function decodeSound(
  context: BaseAudioContext,
  bytes: Uint8Array,
): Promise<AudioBuffer> {
  try {
    // The call detaches the buffer that it is given.
    return await context.decodeAudioData(new Uint8Array(bytes).buffer);
  } catch (error) {
    const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
    if (!header.startsWith('OggS')) throw error;
    return decodeOgg(context, bytes, header.includes(OPUS_SIGNATURE));
  }
}
