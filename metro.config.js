const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const envFilePath = path.join(__dirname, '.env');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these settings, so a change must invalidate the transform cache.
  cacheVersion: JSON.stringify([
    fs.existsSync(envFilePath) && fs.readFileSync(envFilePath, 'utf8'),
    process.env.API_URL,
    process.env.SENTRY_DSN,
  ]),
  resolver: {
    blockList: [/\/server\/\.venv\//, /\/dev\/\.cache\//, /\/ios\/Pods\//],
  },
});
