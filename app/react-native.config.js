module.exports = {
  // Only the iOS tab bar is blurred.
  dependencies: { '@react-native-community/blur': { platforms: { android: null } } },
};
