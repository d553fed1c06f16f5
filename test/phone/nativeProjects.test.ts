import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { openSync } from 'fontkit';
import { version } from '../../package.json';
import { fonts } from '../../src/theme/typography';
import { reactNative } from './reactNativeCli';

const read = file => readFileSync(file, 'utf8');
const xcodeProject = read('ios/Ohmstretch.xcodeproj/project.pbxproj');
const xcodeResources =
  /Begin PBXResourcesBuildPhase.*End PBXResourcesBuildPhase/s.exec(
    xcodeProject,
  )[0];

test('every native library is autolinked on both platforms', async () => {
  const { dependencies, project } = JSON.parse(
    (await reactNative('config')).stdout,
  );
  const linked = Object.values(dependencies).filter(
    ({ platforms }) => platforms.android && platforms.ios,
  );
  expect(project.android.packageName).toBe('com.ohmstretch.app');
  expect(linked.map(({ name }) => name).sort()).toEqual([
    '@react-native-async-storage/async-storage',
    '@react-native-community/slider',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-device-info',
    'react-native-gesture-handler',
    'react-native-haptic-feedback',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-sound',
    'react-native-svg',
  ]);
});

test.each(['android', 'ios'])(
  'codegen writes the libraries’ specs for %s',
  async platform => {
    const dir = `build/codegen-${platform}`;
    rmSync(dir, { recursive: true, force: true });
    await reactNative(
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${dir}`,
    );
    const files = readdirSync(dir, { recursive: true }).join();
    for (const name of [
      /AsyncStorage/i,
      /BootSplash/,
      /HapticFeedback/,
      /KeepAwake/,
      /Slider/,
      /Sound/,
      /rnscreens/,
      /rnsvg/,
    ])
      expect(files).toMatch(name);
  },
);

test.each(Object.values(fonts))(
  'the font %s has one name on both platforms, and iOS ships it',
  name => {
    expect(openSync(`assets/fonts/${name}.ttf`).postscriptName).toBe(name);
    expect(read('ios/Ohmstretch/Info.plist')).toContain(
      `<string>${name}.ttf</string>`,
    );
    expect(xcodeResources).toContain(`${name}.ttf`);
  },
);

test.each(readdirSync('assets/sounds'))(
  'the sound %s ships on both platforms',
  name => {
    expect(
      readFileSync(`android/app/src/main/res/raw/${name}`).equals(
        readFileSync(`assets/sounds/${name}`),
      ),
    ).toBe(true);
    expect(xcodeResources).toContain(name);
  },
);

test('every file of ours that the Xcode project names exists', () => {
  const paths = xcodeProject.match(
    /(?<=path = "?)(\.\.\/assets|Ohmstretch)\/[^";]+/g,
  );
  expect(paths.filter(file => !existsSync(`ios/${file}`))).toEqual([]);
});

test('iOS has the version in package.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});

test('the Android manifest asks only to vibrate', () => {
  expect(
    read('android/app/src/main/AndroidManifest.xml').match(
      /android\.permission\.\w+/g,
    ),
  ).toEqual(['android.permission.VIBRATE']);
});
