import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

// Expo transpiles only the config file that it is given, not the TypeScript that this file imports.
const rootConfig: ExpoConfig = requireTypeScript('../app.config', __filename).default;
const { name, slug, scheme, version, orientation, userInterfaceStyle } = rootConfig;

/** This project only serves JavaScript. Native projects, the development build included, come from the root's config. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};

export default config;
