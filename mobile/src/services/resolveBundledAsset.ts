import { Asset } from 'expo-asset';

const generatedAssets = require.context('../../assets/generated', true, /\.zip$/);

/** Returns the asset for a ZIP file that `npm run build:pages` wrote to `assets/generated/`. */
export function resolveBundledAsset(fileName: string): Asset {
  return Asset.fromModule(generatedAssets<number>(`./${fileName}`));
}
