import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '@sunsill/mobile/package.json';
import { IOS_ASSET_DIRECTORY, MOBILE_DIRECTORY } from '@sunsill/mobile/scripts/directories';
import { PALETTES } from '@sunsill/mobile/src/shared/theme/palettes';
import { XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';

const resolveIosPath = relativePath => path.join(MOBILE_DIRECTORY, 'ios', relativePath);
const readAppFile = fileName => readFileSync(resolveIosPath(`Sunsill/${fileName}`), 'utf8');
const readAssetManifest = assetName =>
  JSON.parse(readFileSync(path.join(IOS_ASSET_DIRECTORY, assetName, 'Contents.json'), 'utf8'));

const project = xcode.project(resolveIosPath('Sunsill.xcodeproj/project.pbxproj')).parseSync();
const sections = project.hash.project.objects;
const info = plist.parse(readAppFile('Info.plist'));

/** The parser stores each object's comment beside it, as a string. */
const listObjects = sectionName =>
  Object.values(sections[sectionName]).filter(entry => typeof entry === 'object');

test.each([
  'Info.plist',
  'PrivacyInfo.xcprivacy',
  'Sunsill.entitlements',
  'LaunchScreen.storyboard',
])('%s is well-formed', fileName => {
  expect(XMLValidator.validate(readAppFile(fileName))).toBe(true);
});

test('the project defines every object id that it references', () => {
  const definedIds = Object.values(sections).flatMap(section => Object.keys(section));
  const referencedIds = JSON.stringify(sections).match(/\b[0-9A-F]{24}\b/g)!;

  expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
});

test('every referenced file exists, apart from build products and those of CocoaPods', () => {
  const filePaths = listObjects('PBXFileReference')
    .filter(file => file.sourceTree === '"<group>"' && !file.path.includes('Pods'))
    .map(file => resolveIosPath(file.path));

  expect(filePaths).not.toHaveLength(0);
  expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
});

test('the target builds every source and resource file', () => {
  const builtNames = listObjects('PBXBuildFile').map(file => file.fileRef_comment);
  const fileNames = readdirSync(resolveIosPath('Sunsill')).filter(fileName =>
    /\.(swift|storyboard|xcassets|xcprivacy)$/.test(fileName),
  );

  expect(builtNames).toEqual(expect.arrayContaining(fileNames));
});

test.each(['Debug', 'Release'])('%s has the version of package.json', configuration => {
  expect(project.getBuildProperty('MARKETING_VERSION', configuration)).toBe(version);
});

test.each(['Debug', 'Release'])('%s is entitled to Sign in with Apple', configuration => {
  const filePath = project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', configuration);

  expect(plist.parse(readFileSync(resolveIosPath(filePath), 'utf8'))).toEqual({
    'com.apple.developer.applesignin': ['Default'],
  });
});

test('explains camera and photo access, and asks for nothing else', () => {
  const usageEntries = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usageEntries)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('plants'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('plants'),
  });
});

test('makes no exception to App Transport Security', () => {
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
});

test('the launch screen has the page color of each palette', () => {
  const hexColors = readAssetManifest('Page.colorset').colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });

  expect(hexColors).toEqual([PALETTES.daylight.page, PALETTES.evening.page]);
});

test.each(['AppIcon.appiconset', 'SplashLogo.imageset'])('%s holds its images', assetName => {
  const listedNames = readAssetManifest(assetName).images.map(image => image.filename);

  expect(readdirSync(path.join(IOS_ASSET_DIRECTORY, assetName))).toEqual(
    expect.arrayContaining(listedNames),
  );
});

test('the app icon is 1024 pixels square and opaque, as the App Store requires', async () => {
  const iconPath = path.join(IOS_ASSET_DIRECTORY, 'AppIcon.appiconset/AppIcon.png');

  expect(await sharp(iconPath).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
