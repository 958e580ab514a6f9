import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Etapa',
  slug: 'etapa',
  version,
  orientation: 'landscape',
  platforms: ['android', 'ios'],
};

export default config;
