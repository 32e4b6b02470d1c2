import type { ExpoConfig } from 'expo/config';

import releaseConfig from '../mobile/app.json';

const { name, slug, version } = releaseConfig.expo;

const previewConfig: ExpoConfig = {
  name,
  slug,
  version,
  platforms: ['web'],
  web: { output: 'single' },
};

export default previewConfig;
