import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

// Usage: npx tsx dev/scripts/renderBranding.ts
// Renders each SVG of the icon and splash screen to the PNG that the app config names.

const BRANDING_DIRECTORY = 'mobile/assets/branding';

for (const name of readdirSync(BRANDING_DIRECTORY).filter((fileName) =>
  fileName.endsWith('.svg'),
)) {
  const sourcePath = path.join(BRANDING_DIRECTORY, name);
  void sharp(sourcePath).png({ compressionLevel: 9 }).toFile(sourcePath.replace(/svg$/, 'png'));
}
