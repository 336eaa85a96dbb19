import type { ExpoConfig } from 'expo/config';
import appConfig from '../app.json';

// Asset and plugin paths are relative to the project, and this one is a directory deeper.
const config = JSON.parse(JSON.stringify(appConfig.expo).replaceAll('"./', '"../')) as ExpoConfig;

export default { ...config, platforms: ['ios', 'android', 'web'] } satisfies ExpoConfig;
