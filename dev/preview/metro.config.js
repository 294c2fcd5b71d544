const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const phoneConfig = require('../../metro.config')

const config = getDefaultConfig(__dirname)

// Metro serves stale code from directories outside the project root unless it watches them.
config.watchFolders = ['app', 'assets', 'node_modules'].map(directory => path.resolve(__dirname, '../..', directory))
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions

module.exports = config
