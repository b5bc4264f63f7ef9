const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks Apple for push. The app's notifications are all local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (project) => {
    delete project.modResults['aps-environment'];
    return project;
  });
