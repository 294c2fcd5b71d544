// Expo's development server calls Promise.withResolvers on every reload, and Node 20 lacks it.
require('core-js/es/promise/with-resolvers')

const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Evaluates each module on first use, so that a launch does not pay for the screens that it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config
