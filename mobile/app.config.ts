import type { ConfigContext } from 'expo/config';

/** Fails the build if the server's address would send sign-in tokens and AI keys unencrypted. */
export default function validateConfig({ config }: ConfigContext): ConfigContext['config'] {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (serverUrl && !serverUrl.startsWith('https://'))
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, but is ${serverUrl}`);
  return config;
}
