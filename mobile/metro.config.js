const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Gives each bundle and its source map the debug ID by which Sentry matches them.
module.exports = getSentryExpoConfig(__dirname);
