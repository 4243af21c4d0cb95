const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const NODE_CONDITIONS = ['node', 'require', 'default'];

// Firebase's browser builds are ES modules, which Jest cannot load. Auth keeps its phone build.
module.exports = (request, options) => {
  const needsNodeBuild = /^@?firebase\//.test(request) && request !== '@firebase/auth';
  return resolveWithWorklets(
    request,
    needsNodeBuild ? { ...options, conditions: NODE_CONDITIONS } : options,
  );
};
