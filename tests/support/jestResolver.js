const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const NODE_CONDITIONS = ['node', 'require', 'default'];

module.exports = (request, options) => {
  // As under Metro, this package's worklets must be compiled from its source.
  if (request === '@gorhom/bottom-sheet') return resolveWithWorklets(`${request}/src`, options);

  // Firebase's browser builds are ES modules, which Jest cannot load. Auth keeps its phone build.
  const needsNodeBuild = /^@?firebase\//.test(request) && request !== '@firebase/auth';
  return resolveWithWorklets(
    request,
    needsNodeBuild ? { ...options, conditions: NODE_CONDITIONS } : options,
  );
};
