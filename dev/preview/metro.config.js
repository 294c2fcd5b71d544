const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Metro serves stale code from directories outside the project root unless it watches them.
config.watchFolders = ['app', 'assets', 'node_modules'].map(directory => path.resolve(__dirname, '../..', directory))

module.exports = config
