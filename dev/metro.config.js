const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// Tells the development entry on which port `npm run dev` starts the server.
process.env.EXPO_PUBLIC_API_PORT = process.env.PORT || '3000';

const resolveFromRoot = (directory) => path.resolve(__dirname, '..', directory);

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'core', 'test', 'assets', 'node_modules'].map(resolveFromRoot);
config.resolver.nodeModulesPaths = [resolveFromRoot('node_modules')];

module.exports = config;
