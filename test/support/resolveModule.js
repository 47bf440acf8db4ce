const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

// Metro compiles the sheet from its source entry; the worklets of its CommonJS
// build do not compile.
function selectSourceEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    packageFilter: selectSourceEntry,
  });
