import path from 'node:path';
import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
  const release = getConfig(path.join(projectRoot, '../..')).exp;
  const { name, slug, version, platforms, orientation, userInterfaceStyle, experiments } = release;
  return {
    name,
    slug,
    version,
    platforms,
    orientation,
    userInterfaceStyle,
    experiments,
    // Expo Go brings a maps key of its own.
    extra: { hasAndroidMapsKey: true },
  };
};
