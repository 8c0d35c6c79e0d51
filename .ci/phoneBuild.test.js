// All of a phone build that can be checked without Apple's or Google's tools.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { XMLValidator } from 'fast-xml-parser';
import { APP, MOBILE, MODULES, makeBundle, reactNative } from '../bundles/metro.js';
import { scratchFolder } from '../server/testing/served.js';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const read = file => fs.readFileSync(path.resolve(MOBILE, file), 'utf8');
const filesIn = (folder, pattern) =>
  fs
    .readdirSync(path.join(MOBILE, folder), { recursive: true })
    .filter(file => pattern.test(file))
    .map(file => path.join(folder, file));
const matchesIn = (file, pattern) => [...read(file).matchAll(pattern)].map(([, found]) => found);

test('a release bundle is refused without an HTTPS address', async t => {
  await assert.rejects(
    makeBundle('ios', path.join(scratchFolder(t), 'index.bundle'), 'http://pelota.example.org'),
    /starting with https/,
  );
});

test('every native library is autolinked on both platforms, and has its code generated', async t => {
  const { dependencies } = JSON.parse((await reactNative(['config'])).stdout);
  const native = Object.keys(JSON.parse(read('package.json')).dependencies).filter(name =>
    fs.existsSync(path.join(MODULES, name, 'android')),
  );
  assert.deepEqual(Object.keys(dependencies).sort(), native.sort());
  for (const { name, platforms } of Object.values(dependencies))
    assert.ok(
      fs.existsSync(platforms.android.sourceDir) && fs.existsSync(platforms.ios.podspecPath),
      name,
    );

  const output = scratchFolder(t);
  await reactNative(['codegen', '--platform', 'all', '--outputPath', output]);
  const generated = fs.readdirSync(output, { recursive: true });
  for (const { name } of native.flatMap(
    each => JSON.parse(read(`../node_modules/${each}/package.json`)).codegenConfig ?? [],
  )) {
    assert.ok(
      generated.some(file => file.includes(name)),
      name,
    );
  }
});

test('every path that the two projects name exists', () => {
  const inGradle = filesIn('android', /\.gradle$/).flatMap(file =>
    matchesIn(file, /["'](\.\.\/[^"']+)["']/g).map(named => path.join(path.dirname(file), named)),
  );
  const inXcode = matchesIn(
    'ios/Pelota.xcodeproj/project.pbxproj',
    /path = ((?:Pelota|\.\.)\/[^;]+);/g,
  ).map(named => path.join('ios', named));
  assert.ok(inGradle.length >= 8 && inXcode.length >= 6);
  assert.deepEqual(
    [...inGradle, ...inXcode].filter(named => !fs.existsSync(path.join(MOBILE, named))),
    [],
  );
});

test('both projects are well formed, and register the fonts and notifications', () => {
  for (const file of [...filesIn('android', /\.xml$/), ...filesIn('ios', /\.(plist|storyboard)$/)])
    assert.equal(XMLValidator.validate(read(file)), true, file);
  const fonts = filesIn('src/assets', /\.ttf$/).map(file => path.relative('src/assets', file));
  assert.deepEqual(
    matchesIn('ios/Pelota/Info.plist', />(\S+\.ttf)</g).sort(),
    [...fonts, 'MaterialDesignIcons.ttf'].sort(),
  );
  assert.match(read(MANIFEST), /POST_NOTIFICATIONS/);
  const [smallIcon] = matchesIn('src/services/notifier.js', /smallIcon: '(\w+)'/g);
  assert.match(read(`android/app/src/main/res/drawable/${smallIcon}.xml`), /^<vector/);
});

test('both projects take the id and the link scheme from app.json', () => {
  assert.match(APP.scheme, /^[a-z][a-z\d.-]*$/);
  assert.match(
    read('android/app/build.gradle'),
    /applicationId app\.id\s+\S+\.linkScheme = app\.scheme/,
  );
  assert.deepEqual(matchesIn(MANIFEST, /android:scheme="(.*?)"/g), ['${linkScheme}']);
  assert.match(read('ios/Podfile'), /'APP_ID' => app\['id'\], 'LINK_SCHEME' => app\['scheme'\]/);
  assert.deepEqual(
    matchesIn('ios/Pelota.xcodeproj/project.pbxproj', /PRODUCT_BUNDLE_IDENTIFIER = (.*);/g),
    ['"$(APP_ID)"', '"$(APP_ID)"'],
  );
  assert.deepEqual(
    matchesIn('ios/Pelota/Info.plist', /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(.*?)</g),
    ['$(LINK_SCHEME)'],
  );
});

test('Gradle makes the bundle afresh, by the name that the plugin gives that task', () => {
  const plugin = '../node_modules/@react-native/gradle-plugin/react-native-gradle-plugin';
  assert.match(
    read(`${plugin}/src/main/kotlin/com/facebook/react/TaskConfiguration.kt`),
    /"createBundle\${targetName}JsAndAssets"/,
  );
  assert.match(
    read('android/app/build.gradle'),
    /createBundle\.\*JsAndAssets[^}]*}[^}]*doNotTrackState/,
  );
});

test("the libraries' needless permissions are removed, and Photos has its usage text", () => {
  assert.deepEqual(matchesIn(MANIFEST, /permission\.(\w+)" tools:node="remove"/g), [
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'FOREGROUND_SERVICE',
  ]);
  assert.match(read('ios/Pelota/Info.plist'), /NSPhotoLibraryUsageDescription<\/key>\s*<string>\w/);
});

test('every icon that a screen names is in the icon font', () => {
  const glyphs = JSON.parse(
    read(
      '../node_modules/@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
    ),
  );
  const named = filesIn('src', /\.js$/).flatMap(file =>
    matchesIn(file, /(?:\bicon: |\bicon=|<Icon name=)['"]([\w-]+)/g),
  );
  assert.ok(named.length > 50);
  assert.deepEqual(
    named.filter(name => !glyphs[name]),
    [],
  );
});

test('iOS starts in a scene, which passes links on and lends its window to the app delegate', () => {
  const [name] = matchesIn(
    'ios/Pelota/Info.plist',
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );
  const [app, scene] = read('ios/Pelota/AppDelegate.swift').split(
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
  );
  assert.doesNotMatch(app, /startReactNative/);
  assert.match(scene, /app\.window = window[^]*launchOptions\[\.url\] = url[^]*startReactNative/);
  assert.match(scene, /openURLContexts URLContexts[^}]*RCTLinkingManager/);
});

test('every pod target is raised to the minimum iOS, and the collected data is declared', () => {
  assert.match(
    read('ios/Podfile'),
    /pods_project\.targets[^]*DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
  assert.deepEqual(
    matchesIn(
      'ios/Pelota/PrivacyInfo.xcprivacy',
      /<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)/g,
    ),
    ['Name', 'EmailAddress', 'UserID', 'PurchaseHistory', 'OtherUserContent', 'OtherDataTypes'],
  );
});

test('Android keeps a link that arrives before JavaScript runs', () => {
  const [activity] = filesIn('android/app/src', /MainActivity\.kt$/);
  assert.match(read(activity), /fun onNewIntent\(intent: Intent\) {\s*setIntent\(intent\)/);
});

test('the linter refuses what fails only on a phone, in the code that runs there', async () => {
  const eslint = new ESLint({ cwd: path.join(MOBILE, '..') });
  const source =
    '[].toSorted(); Intl.PluralRules; Intl.RelativeTimeFormat; Intl.Collator; <ScrollView />;';
  const refusals = {
    'mobile/src/a.js': 4,
    'rules/a.js': 4,
    'mobile/src/a.web.js': 0,
    'server/a.js': 0,
  };
  for (const [filePath, count] of Object.entries(refusals)) {
    const [{ messages }] = await eslint.lintText(source, { filePath });
    assert.equal(
      messages.filter(({ ruleId }) => ruleId === 'no-restricted-syntax').length,
      count,
      filePath,
    );
  }
});
