const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const USAGE_DESCRIPTION =
  'Chordlark uses Bluetooth to play your chords on wireless MIDI instruments and computers.';

const PERMISSIONS = [
  {
    'android:name': 'android.permission.BLUETOOTH_SCAN',
    'android:usesPermissionFlags': 'neverForLocation',
  },
  { 'android:name': 'android.permission.BLUETOOTH_CONNECT' },
  // Android 11 and earlier use these instead.
  { 'android:name': 'android.permission.BLUETOOTH', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.BLUETOOTH_ADMIN', 'android:maxSdkVersion': '30' },
  { 'android:name': 'android.permission.ACCESS_FINE_LOCATION', 'android:maxSdkVersion': '30' },
];

// Google Play infers required hardware from the permissions unless it is declared optional.
const FEATURES = [
  { 'android:name': 'android.hardware.bluetooth', 'android:required': 'false' },
  { 'android:name': 'android.hardware.bluetooth_le', 'android:required': 'false' },
  { 'android:name': 'android.hardware.location', 'android:required': 'false' },
];

/** Replaces elements of the same name, because prebuild can run on an existing project. */
function mergeElements(elements, attributeSets) {
  const names = attributeSets.map((attributes) => attributes['android:name']);
  return [
    ...elements.filter((element) => !names.includes(element.$['android:name'])),
    ...attributeSets.map((attributes) => ({ $: attributes })),
  ];
}

function addManifestEntries(config) {
  const { manifest } = config.modResults;
  manifest['uses-permission'] = mergeElements(manifest['uses-permission'] ?? [], PERMISSIONS);
  manifest['uses-feature'] = mergeElements(manifest['uses-feature'] ?? [], FEATURES);
  return config;
}

function addUsageDescription(config) {
  config.modResults.NSBluetoothAlwaysUsageDescription = USAGE_DESCRIPTION;
  return config;
}

module.exports = function withBluetoothMidi(config) {
  return withInfoPlist(withAndroidManifest(config, addManifestEntries), addUsageDescription);
};
