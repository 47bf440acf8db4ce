// `npx react-native-asset@2.3.0` links these into android/ and ios/.
module.exports = { assets: ['./src/assets/fonts'] };
