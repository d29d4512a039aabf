const { resolver } = require('jest-expo/jest-preset');

const resolveWithPreset = require(resolver);

/** Firestore's React Native build needs a phone's XMLHttpRequest; its Node build runs under Jest. */
const NODE_BUILD_PACKAGES = /^(firebase|@firebase|@grpc|protobufjs)/;
const NODE_CONDITIONS = ['node', 'require', 'default'];

function selectConditions(request, presetConditions = []) {
  // Only Auth's React Native build stores the session in AsyncStorage.
  if (request === '@firebase/auth') return ['react-native'];
  if (NODE_BUILD_PACKAGES.test(request)) return NODE_CONDITIONS;
  return [...presetConditions, ...NODE_CONDITIONS];
}

module.exports = function resolveModule(request, options) {
  const conditions = selectConditions(request, options.conditions);
  return resolveWithPreset(request, { ...options, conditions });
};
