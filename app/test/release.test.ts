import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';

const copy = mkdtempSync(join(tmpdir(), 'local-seo-prebuild-'));
const read = (path: string) => readFileSync(join(copy, path), 'utf8');
const squeezed = (path: string) => read(path).replace(/>\s+</g, '><');
const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const expo = (args: string[], settings: object) =>
  promisify(execFile)(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });

const production = { EAS_BUILD: 'true', EAS_BUILD_PROFILE: 'production' };

beforeAll(async () => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
    cpSync(join('app', name), join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'));
  await expo(
    ['prebuild', '--no-install', '--template', resolve('node_modules/expo/template.tgz')],
    {
      ...production,
      APP_ID: 'com.example.seo',
      EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000001',
      EXPO_PUBLIC_SERVER_URL: 'https://seo.example.com',
    },
  );
});

afterAll(() => rmSync(copy, { recursive: true, force: true }));

test('both projects carry the identifier and the scheme', () => {
  expect(read('android/app/build.gradle')).toContain(`applicationId 'com.example.seo'`);
  expect(read('ios/LocalSEO.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.seo/,
  );
  expect(read(MANIFEST)).toContain('<data android:scheme="localseo"/>');
  expect(squeezed('ios/LocalSEO/Info.plist')).toContain(
    '<key>CFBundleURLSchemes</key><array><string>localseo</string>',
  );
});

test('iOS is entitled to push, Apple sign-in and our links, and asks for nothing', () => {
  const entitlements = squeezed('ios/LocalSEO/LocalSEO.entitlements');
  expect(entitlements.match(/(?<=<key>)[^<]+/g)?.sort()).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
    'com.apple.developer.associated-domains',
  ]);
  expect(entitlements).toContain('<string>applinks:seo.example.com</string>');
  expect(read('ios/LocalSEO/Info.plist')).not.toMatch(/UsageDescription|UIBackgroundModes/);
});

test('Android asks only for the network and notifications, with what its modules add', () => {
  const { dependencies } = JSON.parse(read('package.json'));
  const tags = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .concat(MANIFEST)
    .flatMap((path) => read(path).match(/<uses-permission[^>]+>/g) ?? []);
  const nameOf = (tag: string) => /name="(?:android\.permission\.)?([^"]+)/.exec(tag)![1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
  expect(read(MANIFEST)).toContain('android:allowBackup="false"');
  expect(read(MANIFEST)).not.toContain('usesCleartextTraffic');
});

test('Android opens invitations, and no other https link', () => {
  expect(read(MANIFEST)).toContain('android:autoVerify="true"');
  expect(read(MANIFEST).match(/<data [^>]*android:host[^>]+>/g)).toEqual([
    '<data android:scheme="https" android:host="seo.example.com" android:pathPrefix="/invite/"/>',
  ]);
});

test('the icons and the splash are there, in the forms that the systems require', async () => {
  const stats = (path: string) => sharp(join(copy, path)).stats();
  const resources = 'android/app/src/main/res';
  const ios = 'ios/LocalSEO/Images.xcassets';
  expect(await stats(`${ios}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`)).toMatchObject({
    isOpaque: true,
  });
  for (const path of [
    `${ios}/SplashScreenLogo.imageset/image.png`,
    `${resources}/drawable-xxxhdpi/notification_icon.png`,
    `${resources}/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
  ]) {
    expect(await stats(path), path).toMatchObject({ isOpaque: false });
  }
  expect(read(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  expect(read(`${resources}/values/colors.xml`)).toContain('"splashscreen_background">#2453D6');
});

test('a production build that would reach no server is refused', async () => {
  const settings = { ...production, EXPO_PUBLIC_SERVER_URL: 'http://192.168.1.20:4600' };
  await expect(expo(['config'], settings)).rejects.toThrow(
    'needs APP_ID, EAS_PROJECT_ID, an https EXPO_PUBLIC_SERVER_URL',
  );
}, 120_000);
