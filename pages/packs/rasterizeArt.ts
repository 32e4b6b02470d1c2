import { readdir, readFile } from 'node:fs/promises';

import type { PackFile } from '@glowsmith/engine/assets/packs/writeResourcePack';
import { sliceSheet } from '@glowsmith/engine/assets/sheets/sliceSheet';
import { writeSheetFile } from '@glowsmith/engine/assets/sheets/writeSheetFile';
import { getFileStem } from '@glowsmith/engine/files/paths';
import sharp from 'sharp';

import { SHEET_LAYOUTS } from './sheetLayouts';

const VIEW_BOX_UNITS_PER_METER = 100;

async function rasterizeDrawing(directoryName: string, name: string): Promise<PackFile[]> {
  const source = await readFile(new URL(`art/${directoryName}/${name}.svg`, import.meta.url));
  const viewBoxWidth = Number(/viewBox="0 0 (\d+)/.exec(source.toString())?.[1]);
  const { data, info } = await sharp(source).png().toBuffer({ resolveWithObject: true });
  const image = {
    path: `${name}.png`,
    bytes: data,
    pixelsPerUnit: (info.width * VIEW_BOX_UNITS_PER_METER) / viewBoxWidth,
  };
  const layout = SHEET_LAYOUTS[`${directoryName}/${name}`];
  if (!layout) return [image];
  const frames = sliceSheet(info, {
    columnCount: layout.frameCount,
    rowCount: 1,
    margin: 0,
    spacing: 0,
  });
  return [
    image,
    { path: `${name}.json`, bytes: writeSheetFile({ frames, clips: layout.clips }, image.path) },
  ];
}

/** Makes a PNG of each SVG file in `art/<directoryName>/`, and an animation of each sheet. */
export async function rasterizeArt(directoryName: string): Promise<PackFile[]> {
  const fileNames = await readdir(new URL(`art/${directoryName}`, import.meta.url));
  const files = await Promise.all(
    fileNames.sort().map((fileName) => rasterizeDrawing(directoryName, getFileStem(fileName))),
  );
  return files.flat();
}
