import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '@sunsill/mobile/package.json';
import { ANDROID_RESOURCE_DIRECTORY, MOBILE_DIRECTORY } from '@sunsill/mobile/scripts/directories';
import {
  DATABASE_FILE_NAME,
  MEDIA_DIRECTORY_NAME,
} from '@sunsill/mobile/src/native/storage/storageNames';
import { PALETTES } from '@sunsill/mobile/src/shared/theme/palettes';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

const MANIFEST_PATH = '../AndroidManifest.xml';
const DATABASE_RULES = [
  { domain: 'database', path: DATABASE_FILE_NAME },
  { domain: 'database', path: 'RKStorage' },
];

const xmlParser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const readResource = resourcePath =>
  readFileSync(path.join(ANDROID_RESOURCE_DIRECTORY, resourcePath), 'utf8');
const parseResource = resourcePath => xmlParser.parse(readResource(resourcePath));

const resourcePaths = readdirSync(ANDROID_RESOURCE_DIRECTORY, {
  encoding: 'utf8',
  recursive: true,
});
const xmlPaths = [MANIFEST_PATH, ...resourcePaths.filter(filePath => filePath.endsWith('.xml'))];
const { manifest } = parseResource(MANIFEST_PATH);
const buildScript = readFileSync(path.join(MOBILE_DIRECTORY, 'android/app/build.gradle'), 'utf8');

/** Returns `@type/name` for each resource file and for each value that `xmlText` defines. */
function listDefinedResources(xmlText: string) {
  const files = resourcePaths.map(filePath => filePath.replace(/^(\w+).*\/(\w+)\.\w+$/, '@$1/$2'));
  const values = [...xmlText.matchAll(/<(color|string|style) name="(\w+)"/g)];
  return [...files, ...values.map(([, type, name]) => `@${type}/${name}`)];
}

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readResource(xmlPath))).toBe(true);
});

test('defines every referenced resource that AppCompat does not', () => {
  const xmlText = xmlPaths.map(readResource).join('\n');
  const references = xmlText.match(/@[a-z]+\/(?!abc_)\w+/g)!;

  expect(listDefinedResources(xmlText)).toEqual(expect.arrayContaining(references));
});

test('contains the icon that reminders look up by name', () => {
  expect(resourcePaths).toContain('drawable-xxhdpi/ic_notification.png');
});

test('requests network and reminder permissions, and no camera or storage permission', () => {
  const permissions = manifest['uses-permission'].filter(entry => entry['tools:node'] !== 'remove');

  expect(permissions.map(entry => entry['android:name'])).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);
});

test('leaves cleartext traffic to the build type', () => {
  expect(manifest.application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
});

test('signs with no configuration but the release one', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName = "${version}"`);
});

test('cloud backups hold only the records and the settings', () => {
  const rules = parseResource('xml/data_extraction_rules.xml')['data-extraction-rules'];
  const legacyRules = parseResource('xml/backup_rules.xml')['full-backup-content'];

  expect(rules['cloud-backup'].include).toEqual(DATABASE_RULES);
  expect(legacyRules.include).toEqual(DATABASE_RULES);
});

test('a device transfer also holds the photos', () => {
  const rules = parseResource('xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(rules['device-transfer'].include).toEqual([
    ...DATABASE_RULES,
    { domain: 'file', path: MEDIA_DIRECTORY_NAME },
  ]);
});

test.each([
  ['values', PALETTES.daylight],
  ['values-night', PALETTES.evening],
])('%s/colors.xml matches its palette', (directory, { page, action }) => {
  expect(parseResource(`${directory}/colors.xml`).resources.color).toEqual(
    expect.arrayContaining([
      { name: 'page', '#text': page },
      { name: 'action', '#text': action },
    ]),
  );
});
