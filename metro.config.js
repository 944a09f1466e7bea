const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// None of these holds app source, and some have their own node_modules or frequent writes.
const BLOCKED_DIRECTORIES = ['server', 'tools', 'build', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: BLOCKED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
