import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runCommand } from './nativeProject';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'expo-plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.BLUETOOTH',
  'android.permission.BLUETOOTH_ADMIN',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  // expo-dev-client adds this key and removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

/** Prebuild rewrites package.json, android/ and ios/, so it runs on a copy of the project. */
export function runPrebuild(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runCommand('expo', ['prebuild', '--no-install'], outputDirectory);
}

function readPlistArray(plist: string, key: string): string[] {
  const arrayBody = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 's').exec(plist)?.[1];
  return arrayBody?.match(/(?<=<string>)[^<]+/g) ?? [];
}

export function checkInfoPlist(outputDirectory: string): void {
  const plist = readFileSync(path.join(outputDirectory, 'ios/Chordlark/Info.plist'), 'utf8');

  assert.deepEqual(plist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(readPlistArray(plist, 'UIBackgroundModes'), ['audio']);
  assert.deepEqual(readPlistArray(plist, 'UISupportedInterfaceOrientations'), [
    'UIInterfaceOrientationPortrait',
  ]);
  // Split View requires all four orientations and no full-screen requirement.
  assert.equal(readPlistArray(plist, 'UISupportedInterfaceOrientations~ipad').length, 4);
  assert.match(plist, /<key>UIRequiresFullScreen<\/key>\s*<false\/>/);
}

function readXmlResource(
  mainDirectory: string,
  reference: string | undefined,
): Promise<XML.XMLObject> {
  assert.ok(reference, 'The application element lacks a backup rules attribute');
  return XML.readXMLAsync({
    path: path.join(mainDirectory, `${reference.replace('@', 'res/')}.xml`),
  });
}

async function checkBackupRules(
  mainDirectory: string,
  application: AndroidConfig.Manifest.ManifestApplication,
): Promise<void> {
  const expectedRules = { exclude: [{ $: { domain: 'sharedpref', path: 'SecureStore.xml' } }] };
  const backupRules = await readXmlResource(
    mainDirectory,
    application.$['android:fullBackupContent'],
  );
  const extractionRules = await readXmlResource(
    mainDirectory,
    application.$['android:dataExtractionRules'],
  );

  assert.equal(application.$['android:allowBackup'], 'true');
  assert.deepEqual(backupRules, { 'full-backup-content': expectedRules });
  assert.deepEqual(extractionRules, {
    'data-extraction-rules': {
      'cloud-backup': [expectedRules],
      'device-transfer': [expectedRules],
    },
  });
}

export async function checkAndroidManifest(outputDirectory: string): Promise<void> {
  const mainDirectory = path.join(outputDirectory, 'android/app/src/main');
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const permissions = (androidManifest.manifest['uses-permission'] ?? [])
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);

  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  await checkBackupRules(
    mainDirectory,
    AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest),
  );
}
