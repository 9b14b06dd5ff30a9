import type { ConfigContext, ExpoConfig } from 'expo/config';

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** app.json describes the release. A development build also keeps INTERNET, to reach Metro. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.APP_VARIANT !== 'development') return config;
  const blockedPermissions = config.android?.blockedPermissions?.filter(
    (permission) => permission !== INTERNET_PERMISSION,
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
}
