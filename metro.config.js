const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { applySharedMetroConfig } = require('./metro.shared');

module.exports = applySharedMetroConfig(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
