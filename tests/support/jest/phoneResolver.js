const { resolver } = require('jest-expo/jest-preset');

const resolveWithPreset = require(resolver);

/** Firebase's React Native builds need a phone's XMLHttpRequest; its Node builds run under Jest. */
const NODE_BUILD_PACKAGES = /^(firebase|@firebase|@grpc|protobufjs)/;
const NODE_CONDITIONS = ['node', 'require', 'default'];

module.exports = function resolveModule(request, options) {
  const conditions = NODE_BUILD_PACKAGES.test(request)
    ? NODE_CONDITIONS
    : [...(options.conditions ?? []), ...NODE_CONDITIONS];
  return resolveWithPreset(request, { ...options, conditions });
};
