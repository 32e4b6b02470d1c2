import { AppError } from '../../errors/AppError';
import type { Steps } from '../../tasks/steps';
import type { ByteReader } from '../ByteReader';

const MPEG1_KILOBITS_PER_SECOND = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG2_KILOBITS_PER_SECOND = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
const MPEG1_SAMPLE_RATES = [44_100, 48_000, 32_000];
/** By the header's version field: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const SAMPLE_RATE_DIVISORS = [4, 0, 2, 1];
const LAYER_3 = 1;
const MAX_PADDING_LENGTH = 64 * 1024;
const FRAMES_PER_STEP = 1000;

interface Frame {
  length: number;
  durationSeconds: number;
  sideInformationLength: number;
}

function findFrameAt({ bytes }: ByteReader, offset: number): Frame | undefined {
  if (offset + 4 > bytes.length || bytes[offset] !== 0xff || bytes[offset + 1] < 0xe0)
    return undefined;
  const divisor = SAMPLE_RATE_DIVISORS[(bytes[offset + 1] >> 3) & 3];
  const isMpeg1 = divisor === 1;
  const kilobitsPerSecond = (isMpeg1 ? MPEG1_KILOBITS_PER_SECOND : MPEG2_KILOBITS_PER_SECOND)[
    bytes[offset + 2] >> 4
  ];
  const baseSampleRate = MPEG1_SAMPLE_RATES[(bytes[offset + 2] >> 2) & 3];
  if (
    ((bytes[offset + 1] >> 1) & 3) !== LAYER_3 ||
    !divisor ||
    !kilobitsPerSecond ||
    !baseSampleRate
  )
    return undefined;

  const sampleCount = isMpeg1 ? 1152 : 576;
  const sampleRate = baseSampleRate / divisor;
  const paddingLength = (bytes[offset + 2] >> 1) & 1;
  const isMono = bytes[offset + 3] >> 6 === 3;
  const [monoLength, stereoLength] = isMpeg1 ? [17, 32] : [9, 17];
  return {
    length: Math.floor((sampleCount * kilobitsPerSecond * 125) / sampleRate) + paddingLength,
    durationSeconds: sampleCount / sampleRate,
    sideInformationLength: isMono ? monoLength : stereoLength,
  };
}

function skipId3Tags(reader: ByteReader): number {
  let offset = 0;
  while (reader.hasText(offset, 'ID3'))
    offset += 10 + reader.readBytes(offset + 6, 4).reduce((length, byte) => length * 128 + byte, 0);
  reader.requireLength(offset + (offset > 0 ? 4 : 0));
  return offset;
}

/** A frame counts only if another one or the end of the file follows: other data can resemble one. */
function findNextFrameOffset(reader: ByteReader, startOffset: number): number | undefined {
  const endOffset = Math.min(reader.length, startOffset + MAX_PADDING_LENGTH);
  for (let offset = startOffset; offset < endOffset; offset++) {
    const frame = findFrameAt(reader, offset);
    if (
      frame &&
      (offset + frame.length === reader.length || findFrameAt(reader, offset + frame.length))
    )
      return offset;
  }
  return undefined;
}

/** Reads the frame count of a Xing or Info header, which takes the place of the first frame. */
function findDeclaredFrameCount(reader: ByteReader, frameOffset: number): number | undefined {
  const offset = frameOffset + 4 + (findFrameAt(reader, frameOffset)?.sideInformationLength ?? 0);
  if (!reader.hasText(offset, 'Xing') && !reader.hasText(offset, 'Info')) return undefined;
  const hasFrameCount = reader.readUint32(offset + 4, 'big') & 1;
  return hasFrameCount ? reader.readUint32(offset + 8, 'big') : undefined;
}

/** Sums the frames, so a variable bit rate needs no header. Returns undefined for other data. */
export function* readMp3Duration(reader: ByteReader): Steps<number | undefined> {
  let offset = findNextFrameOffset(reader, skipId3Tags(reader));
  if (offset === undefined) return undefined;
  const declaredFrameCount = findDeclaredFrameCount(reader, offset);

  // A file has few distinct headers, and parsing each of its frames is slow on Hermes.
  const frameByHeader = new Map<number, Frame>();
  const { bytes } = reader;
  let frameCount = 0;
  let durationSeconds = 0;
  while (offset !== undefined) {
    const header = (bytes[offset] << 16) | (bytes[offset + 1] << 8) | bytes[offset + 2];
    const frame: Frame | undefined = frameByHeader.get(header) ?? findFrameAt(reader, offset);
    if (!frame) {
      offset = findNextFrameOffset(reader, offset);
      continue;
    }
    frameByHeader.set(header, frame);
    const isHeaderFrame = frameCount === 0 && declaredFrameCount !== undefined;
    if (!isHeaderFrame) durationSeconds += frame.durationSeconds;
    frameCount += 1;
    if (frameCount % FRAMES_PER_STEP === 0) yield;
    offset += frame.length;
    if (offset > bytes.length) throw new AppError('assets.truncatedFile');
  }
  if (frameCount < (declaredFrameCount ?? 0)) throw new AppError('assets.truncatedFile');
  return durationSeconds;
}
