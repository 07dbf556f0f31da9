import type { ExpoConfig } from 'expo/config';

// Expo transpiles only the config file that it is given, not the TypeScript that this file imports.
import 'tsx/cjs';

const { name, slug, scheme, version, orientation, userInterfaceStyle }: ExpoConfig = require('../app.config').default;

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
