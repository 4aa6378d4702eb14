const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so screens that are not open cost nothing at start-up.
config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The benchmark builds a bare shell from the same entry, to compare start-up with.
if (process.env.BENCH_SHELL)
    config.resolver.resolveRequest = (context, name, platform) =>
        context.resolveRequest(context, name === './app/App' ? './bench/BareShell' : name, platform);

module.exports = withNativeWind(config, { input: './app/global.css', inlineRem: 16 });
