const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Corrects the services that CallKeep's plugin declares. Mods run in reverse order, so this
 * plugin is listed before that one.
 */
module.exports = function withCallService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const getAttributes = (name) =>
      application.service.find(({ $ }) => $['android:name'] === `io.wazo.callkeep.${name}`).$;

    Object.assign(getAttributes('VoiceConnectionService'), {
      'android:label': config.name,
      // Without `microphone`, Android silences a call that goes to the background.
      'android:foregroundServiceType': 'phoneCall|microphone',
    });
    getAttributes('RNCallKeepBackgroundMessagingService')['android:exported'] = 'false';
    return manifestConfig;
  });
};
