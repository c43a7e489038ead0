// What the native projects must hold. No compiler reads them here.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import plist from 'plist';

const KOTLIN = 'android/app/src/main/java/org/cablemanager/app';

const read = (file: string) => fs.readFileSync(file, 'utf8');
const info = plist.parse(read('ios/CableManager/Info.plist')) as any;
const swift = read('ios/CableManager/AppDelegate.swift');

test('iOS starts React Native in the scene delegate that Info.plist names', () => {
  const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } =
    info.UIApplicationSceneManifest;
  expect(UIApplicationSupportsMultipleScenes).toBe(false);
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const name = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  const [before, delegate] = swift.split(`class ${name}: UIResponder, UIWindowSceneDelegate`);
  expect(before).not.toContain('UIWindow(');
  expect(delegate).toMatch(/UIWindow\(windowScene:.*app\.window = window.*startReactNative/s);
});

test('Info.plist gives the photo library reasons that the App Store asks of react-native-share', () => {
  expect(info.NSPhotoLibraryUsageDescription).toMatch(/photos/);
  expect(info.NSPhotoLibraryAddUsageDescription).toMatch(/photos/);
});

test('the Podfile raises every pod to React Native’s lowest iOS, and lowers none', () => {
  const asked = ['9.0', '13.0', '', '16.4'];
  const left = execFileSync('ruby', ['test/native/postInstall.rb', ...asked], { encoding: 'utf8' });
  expect(left.trim().split('\n')).toEqual(['15.1', '15.1', '15.1', '16.4']);
});

test('iCloud’s exclusion and StoreSync name the folder that AsyncStorage writes to', () => {
  // Its paths are compiled in, and were read in this version's source: see DatabaseFiles.kt there.
  expect(
    JSON.parse(read('node_modules/@react-native-async-storage/async-storage/package.json')).version,
  ).toBe('3.1.1');
  expect(swift).toMatch(
    /applicationSupport.*bundleIdentifier.*"async-storage".*isExcludedFromBackup = true/s,
  );
  expect(read('ios/CableManager/StoreSync.m')).toContain(
    '"%@/%@/async-storage/databases/%@", support, NSBundle.mainBundle.bundleIdentifier',
  );
  expect(read(`${KOTLIN}/StoreSync.kt`)).toContain(
    'File(databases, "async-storage/databases/$store")',
  );
});

test('both projects build and register StoreSync', () => {
  expect(read(`${KOTLIN}/MainApplication.kt`)).toContain('add(StoreSyncPackage())');
  const project = read('ios/CableManager.xcodeproj/project.pbxproj');
  expect(project).toMatch(/isa = PBXSourcesBuildPhase;[^}]*StoreSync\.m in Sources/);
});

test('Android needs a version that trusts Let’s Encrypt, and takes no backups', () => {
  const [, lowest] = read('android/build.gradle').match(/minSdkVersion = (\d+)/);
  expect(Number(lowest)).toBeGreaterThanOrEqual(25);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});
