const { getDefaultConfig } = require('expo/metro-config');

const metroConfig = getDefaultConfig(__dirname);
metroConfig.resolver.assetExts = [...metroConfig.resolver.assetExts, 'wasm'];

module.exports = metroConfig;
