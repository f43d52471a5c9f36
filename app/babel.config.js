// Without this, Expo's preset replaces React Native's fetch with its own.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = { presets: ['babel-preset-expo'] };
