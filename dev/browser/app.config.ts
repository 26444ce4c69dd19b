import path from 'node:path';
import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

export default ({ projectRoot }: ConfigContext): ExpoConfig => {
  const release = getConfig(path.join(projectRoot, '../..')).exp;
  const { name, slug, version, userInterfaceStyle, experiments } = release;
  return {
    name,
    slug,
    version,
    userInterfaceStyle,
    experiments,
    platforms: ['web'],
    web: { output: 'single', favicon: '../../assets/favicon.png' },
  };
};
