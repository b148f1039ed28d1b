// @ts-check
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

const UPLOAD_COMPONENTS = /** @type {const} */ ([
  { tag: 'service', className: 'backends.TransportBackendDiscovery' },
  { tag: 'service', className: 'scheduling.jobscheduling.JobInfoSchedulerService' },
  { tag: 'receiver', className: 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver' },
]);

/**
 * ML Kit has no switch for its usage metrics, so the components that upload them are removed from
 * the merged manifest.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutMlKitMetrics = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const { tag, className } of UPLOAD_COMPONENTS) {
      const name = `${TRANSPORT_PACKAGE}.${className}`;
      const otherElements = (application[tag] ?? []).filter(({ $ }) => $['android:name'] !== name);
      const attributes = { 'android:name': name, 'tools:node': 'remove' };
      application[tag] = [...otherElements, { $: attributes }];
    }
    return manifestConfig;
  });

module.exports = withoutMlKitMetrics;
