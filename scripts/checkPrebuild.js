// Generates the iOS and Android projects in a temporary copy of the app, which needs neither SDK,
// and checks what would otherwise fail only on a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { frontendDir, runExpo } from './lib/expo.js';
import { rootDir } from './lib/run.js';
import { afterInstall } from './lib/task.js';

const captures = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

async function copyApp(workDir) {
  const appDir = path.join(workDir, 'frontend');
  await mkdir(appDir);
  for (const name of ['package.json', 'app.config.js', 'index.js', 'assets']) {
    await cp(path.join(frontendDir, name), path.join(appDir, name), { recursive: true });
  }
  await symlink(path.join(rootDir, 'node_modules'), path.join(workDir, 'node_modules'), 'junction');
  return appDir;
}

async function checkIos(read) {
  const plist = await read('ios/DoublesTennisTracker/Info.plist');
  assert.match(plist, /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  assert.match(plist, /<string>doublestennis<\/string>/);
  assert.deepEqual(captures(plist, /<key>NS(\w+)UsageDescription<\/key>/g), [
    'Calendars',
    'CalendarsFullAccess',
    // For the development launcher, which takes it out of a release build.
    'LocalNetwork',
    'PhotoLibrary',
    'UserTracking',
  ]);

  const appDelegate = await read('ios/DoublesTennisTracker/AppDelegate.swift');
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /UIWindow\(frame:/, 'The scene must make the window.');
}

async function checkAndroid(read) {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:scheme="doublestennis"/);
  const kept = /<uses-permission(?![^>]*tools:node="remove") android:name="[\w.]+\.(\w+)"/g;
  assert.deepEqual(captures(manifest, kept), [
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
}

/** Without the launcher, a development build can't find the API. */
function checkLauncherIsLinked(appDir, platform) {
  const autolinking = createRequire(path.join(frontendDir, 'index.js')).resolve(
    'expo/bin/autolinking',
  );
  const args = [autolinking, 'resolve', '--platform', platform, '--json'];
  const { modules } = JSON.parse(execFileSync(process.execPath, args, { cwd: appDir }));
  assert.ok(
    modules.some(({ packageName }) => packageName === 'expo-dev-launcher'),
    `expo-dev-launcher is not linked for ${platform}.`,
  );
}

await afterInstall(async () => {
  const workDir = await mkdtemp(path.join(tmpdir(), 'doubles-prebuild-'));
  try {
    const appDir = await copyApp(workDir);
    await runExpo(['prebuild', '--no-install', '--platform', 'all'], { cwd: appDir });
    const read = (file) => readFile(path.join(appDir, file), 'utf8');
    await checkIos(read);
    await checkAndroid(read);
    for (const platform of ['apple', 'android']) checkLauncherIsLinked(appDir, platform);
    console.log('The iOS and Android projects are as expected.');
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
});
