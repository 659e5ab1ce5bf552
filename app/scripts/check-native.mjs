// Checks what can be checked of the native projects without their SDKs.
import assert from 'node:assert/strict';
import {existsSync, readdirSync} from 'node:fs';
import {test} from 'node:test';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {inApp, reactNative, read, scratchFolder} from './tools.mjs';

const APP_ID = 'org.groupfitness.app';
const SCHEME = 'groupfitness';
const ANDROID = 'android/app/src/main';
const KOTLIN = `${ANDROID}/java/${APP_ID.replaceAll('.', '/')}`;
const IOS = 'ios/GroupFitness';

const filesIn = (folder, pattern) =>
  readdirSync(inApp(folder), {recursive: true}).filter(file =>
    pattern.test(file),
  );
const matches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const unquoted = text => text.replaceAll('"', '');
const assertSameItems = (actual, expected) =>
  assert.deepEqual(new Set(actual), new Set(expected));

const config = JSON.parse(reactNative(['config']));
const manifest = read(ANDROID, 'AndroidManifest.xml');
const info = plist.parse(read(IOS, 'Info.plist'));
const project = xcode
  .project(inApp(`${IOS}.xcodeproj/project.pbxproj`))
  .parseSync().hash.project.objects;

/** The paths, from ios/, of the files in one of the target's build phases. */
const filesInPhase = phase =>
  Object.values(project[phase])
    .flatMap(({files = []}) => files)
    .map(({value}) => project.PBXBuildFile[value].fileRef)
    .map(reference => unquoted(project.PBXFileReference[reference].path));

const libraries = Object.keys(
  JSON.parse(read('package.json')).dependencies,
).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(inApp('node_modules', name)).some(file =>
      file.endsWith('.podspec'),
    ),
);

test('autolinking lists every native library, for both phones', () => {
  for (const platform of ['ios', 'android']) {
    const linked = Object.values(config.dependencies).filter(
      ({platforms}) => platforms[platform],
    );
    assertSameItems(
      linked.map(({name}) => name),
      libraries,
    );
  }
});

test('codegen runs for every library that has a spec', () => {
  const folder = scratchFolder();
  reactNative(['codegen', '--platform=all', `--outputPath=${folder}`]);
  const generated = filesIn(folder, /\.h$/);
  for (const library of libraries) {
    const spec = JSON.parse(read('node_modules', library, 'package.json'))
      .codegenConfig?.name;
    assert.ok(!spec || generated.some(file => file.includes(spec)), library);
  }
});

test('the XML, property list and JSON files parse', () => {
  for (const folder of [ANDROID, IOS]) {
    for (const file of filesIn(
      folder,
      /\.(xml|plist|xcprivacy|entitlements|storyboard)$/,
    )) {
      assert.equal(XMLValidator.validate(read(folder, file)), true, file);
    }
  }
  for (const file of filesIn(IOS, /Contents\.json$/)) {
    for (const {filename} of JSON.parse(read(IOS, file)).images ?? []) {
      assert.ok(existsSync(inApp(IOS, file, '..', filename)), filename);
    }
  }
});

test('both projects have one id, and start the component that index.js registers', () => {
  const {applicationId, packageName} = config.project.android;
  const bundleIds = Object.values(project.XCBuildConfiguration).flatMap(
    ({buildSettings}) => buildSettings?.PRODUCT_BUNDLE_IDENTIFIER ?? [],
  );
  assertSameItems(
    [applicationId, packageName, ...bundleIds.map(unquoted)],
    [APP_ID],
  );
  const {name} = JSON.parse(read('app.json'));
  assert.ok(read(KOTLIN, 'MainActivity.kt').includes(`String = "${name}"`));
  assert.ok(
    read(IOS, 'AppDelegate.swift').includes(`withModuleName: "${name}"`),
  );
});

test("both take the app's links", () => {
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, [SCHEME]);
  assertSameItems(matches(manifest, /android:scheme="(.*?)"/g), [
    SCHEME,
    'https',
  ]);
  assertSameItems(
    matches(manifest, /android:pathPrefix="\/(.*?)"/g),
    matches(read('../domain/src/links.ts'), /'([\w/-]+\/):\w+'/g),
  );
  assert.deepEqual(
    plist.parse(read(IOS, 'GroupFitness.entitlements'))[
      'com.apple.developer.associated-domains'
    ],
    ['applinks:$(LINK_HOST)'],
  );
});

test('both carry every font', () => {
  const fonts = filesIn('src/assets/fonts', /\.ttf$/);
  assertSameItems(info.UIAppFonts, [...fonts, 'MaterialDesignIcons.ttf']);
  assertSameItems(
    filesInPhase('PBXResourcesBuildPhase').filter(file =>
      file.endsWith('.ttf'),
    ),
    fonts.map(font => `../src/assets/fonts/${font}`),
  );
  assert.ok(
    read('android/app/build.gradle').includes(
      'assets.srcDir("../../src/assets")',
    ),
  );
});

test('Xcode compiles every Swift file, and finds every resource', () => {
  assertSameItems(
    filesInPhase('PBXSourcesBuildPhase'),
    filesIn(IOS, /\.swift$/).map(file => `GroupFitness/${file}`),
  );
  for (const file of filesInPhase('PBXResourcesBuildPhase')) {
    assert.ok(existsSync(inApp('ios', file)), file);
  }
});

test('every Android resource that is named exists', () => {
  const resources = filesIn(`${ANDROID}/res`, /\.\w+$/);
  const xml = resources
    .filter(file => file.endsWith('.xml'))
    .map(file => read(ANDROID, 'res', file))
    .join('');
  const defined = [
    ...resources.map(file =>
      file.replace(/(-[\w-]+)?[\\/]/, '/').replace(/\.\w+$/, ''),
    ),
    ...[...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  ];
  const named = [
    // Names that start with abc_ come from AppCompat.
    ...matches(manifest + xml, /[">]@(\w+\/(?!abc_)\w+)/g),
    ...matches(read('src/device/notifications.ts'), /smallIcon: '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ];
  assert.deepEqual(
    named.filter(name => !defined.includes(name)),
    [],
  );
});
