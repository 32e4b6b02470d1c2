import type { ExpoConfig } from 'expo/config';

import releaseJson from '../../mobile/app.json';

const releaseConfig: ExpoConfig = JSON.parse(
  JSON.stringify(releaseJson.expo).replaceAll('"./assets/', '"../../mobile/assets/'),
);

/** The release configuration with its own identifier, so that both builds fit on one phone. */
const developmentConfig: ExpoConfig = {
  ...releaseConfig,
  name: `${releaseConfig.name} Dev`,
  ios: { ...releaseConfig.ios, bundleIdentifier: `${releaseConfig.ios?.bundleIdentifier}.dev` },
  android: { ...releaseConfig.android, package: `${releaseConfig.android?.package}.dev` },
};

export default developmentConfig;
