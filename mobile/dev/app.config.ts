import type { ExpoConfig } from 'expo/config';
import appConfig from '../app.json';

// Asset paths are relative to the project, and this one is a directory deeper.
const config = JSON.parse(JSON.stringify(appConfig.expo).replaceAll('./assets/', '../assets/')) as ExpoConfig;

export default { ...config, platforms: ['ios', 'android', 'web'] } satisfies ExpoConfig;
