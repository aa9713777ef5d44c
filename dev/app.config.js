const { getConfig } = require('expo/config');

// The release configuration, with its asset paths made relative to this directory.
const { _internal, ...releaseConfig } = getConfig(`${__dirname}/..`).exp;
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: ['ios', 'android', 'web'] };
