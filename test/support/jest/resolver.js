// Jest takes one resolver, and React Native and the worklets library each bring their own.
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveReactNative(path, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
