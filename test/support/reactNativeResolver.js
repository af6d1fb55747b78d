const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Selects the bottom sheet's source entry, as Metro does. Its CommonJS build breaks worklets. */
function selectEntryPoint(manifest) {
  if (manifest.name !== '@gorhom/bottom-sheet') return manifest;
  return { ...manifest, main: manifest['react-native'] };
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: selectEntryPoint });
