const { getDefaultConfig } = require('expo/metro-config');

// expo-router otherwise ships the Material Symbols font for its native tabs, which the app does not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = getDefaultConfig(__dirname);
