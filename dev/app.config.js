const { getConfig } = require('expo/config');

// The release configuration, with its asset paths made relative to this directory.
const { _internal, ...releaseConfig } = getConfig(`${__dirname}/..`).exp;
const config = JSON.parse(JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'));

// The development server speaks plain HTTP on the local network.
config.ios.infoPlist.NSAppTransportSecurity = { NSAllowsLocalNetworking: true };

module.exports = { ...config, platforms: ['ios', 'android', 'web'] };
