const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// tslib's ES module wrapper breaks under Metro, and with it ECharts.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'tslib' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

module.exports = config;
