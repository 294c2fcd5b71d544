const { name, version } = require('../../app.json').expo

module.exports = { name, version, slug: 'panetto-preview', platforms: ['web'], userInterfaceStyle: 'automatic' }
