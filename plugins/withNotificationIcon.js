const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Adds the monochrome status-bar icon that Android requires. notifee has no config plugin of its own. */
module.exports = function withNotificationIcon(expoConfig) {
  return withDangerousMod(expoConfig, [
    'android',
    async (config) => {
      const { projectRoot, platformProjectRoot } = config.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.xml'),
        join(platformProjectRoot, 'app/src/main/res/drawable/ic_notification.xml'),
      );
      return config;
    },
  ]);
};
