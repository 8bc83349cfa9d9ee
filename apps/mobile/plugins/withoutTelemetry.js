const {AndroidConfig, withAndroidManifest, withEntitlementsPlist} = require('expo/config-plugins');

// ML Kit (the QR reader) and Firebase Messaging (linked by expo-notifications) report to Google through these.
const TRANSPORT = 'com.google.android.datatransport.runtime';
const REMOVED = {
  service: [`${TRANSPORT}.backends.TransportBackendDiscovery`, `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

const withoutDataTransport = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults));
    for (const [tag, names] of Object.entries(REMOVED)) {
      const others = (application[tag] ?? []).filter(node => !names.includes(node.$['android:name']));
      application[tag] = [...others, ...names.map(name => ({$: {'android:name': name, 'tools:node': 'remove'}}))];
    }
    return mod;
  });

// Reminders are local, so the app never registers with Apple's push service.
const withoutPushEntitlement = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = config => withoutPushEntitlement(withoutDataTransport(config));
