import { rmSync } from 'node:fs';
import path from 'node:path';

import { checkAutolinking, checkCodegen } from './checks/nativeModules';
import { checkReleaseBundle } from './checks/releaseBundle';
import { PHONE_PLATFORMS } from './checks/tools';
import { MOBILE_DIRECTORY } from './directories';

const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

const formatMegabytes = (byteCount: number) => `${(byteCount / 1e6).toFixed(2)} MB`;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

checkCodegen(path.join(OUTPUT_DIRECTORY, 'codegen'));
console.log('codegen: generated the native interfaces');

for (const platform of PHONE_PLATFORMS) {
  const libraryCount = checkAutolinking(platform);
  const bundle = checkReleaseBundle(platform, path.join(OUTPUT_DIRECTORY, platform));
  console.log(
    `${platform}: ${libraryCount} native libraries, ${bundle.moduleCount} modules, ` +
      `${formatMegabytes(bundle.bytecodeBytes)} of Hermes bytecode, ` +
      `${formatMegabytes(bundle.assetBytes)} of assets, nothing from dev/ or test/`,
  );
}
