const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const CONTRACT_SOURCE_DIRECTORY = path.join(__dirname, '../contract/src');

/** The contract is Node ESM, whose TypeScript files import each other with a `.js` suffix. */
function resolveRequest(context, moduleName, platform) {
  const isInContract = context.originModulePath.startsWith(CONTRACT_SOURCE_DIRECTORY);
  const specifier = isInContract ? moduleName.replace(/\.js$/, '') : moduleName;
  return context.resolveRequest(context, specifier, platform);
}

/** Returns the Metro config of an Expo project at `projectRoot` that renders this app. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.unstable_conditionNames.push('upwell-source');
  config.resolver.resolveRequest = resolveRequest;
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
