const { getDefaultConfig } = require('expo/metro-config');

const { parseReleaseSettings } = require('./scripts/buildSettings');

const metroConfig = getDefaultConfig(__dirname);

if (process.env.NODE_ENV === 'production') {
  // Throws on an invalid setting, which fails the Gradle or Xcode build.
  const settings = parseReleaseSettings(process.env);
  // The settings are inlined into transformed modules, so cached ones must not outlive them.
  metroConfig.cacheVersion = JSON.stringify(settings);
}

module.exports = metroConfig;
