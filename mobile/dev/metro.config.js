const { getDefaultConfig } = require('expo/metro-config');

// Without this file, Metro would load the parent directory's configuration, and so its project root.
module.exports = getDefaultConfig(__dirname);
