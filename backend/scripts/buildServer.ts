import { exec } from 'node:child_process';
import { copyFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';

import coreManifest from '../../core/package.json';
import rootManifest from '../../package.json';
import backendManifest from '../package.json';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

const ENTRY_POINTS = {
  server: 'backend/src/main.ts',
  'identify.worker': 'backend/src/identify/identify.worker.ts',
  'cutout.worker': 'backend/src/cutout/cutout.worker.ts',
  'import-reference-photos': 'backend/src/reference-photos/importReferencePhotos.cli.ts',
};

const COPIED_FILES = ['.npmrc', 'package-lock.json', 'backend/src/identify/speciesHead.bin'];

/** `@sunsill/core` is bundled. Every other dependency is installed beside the bundle. */
function createManifest() {
  const { '@sunsill/core': _core, ...backendDependencies } = backendManifest.dependencies;
  return {
    name: 'sunsill-server',
    version: rootManifest.version,
    private: true,
    engines: rootManifest.engines,
    scripts: { start: 'node --enable-source-maps server.js' },
    dependencies: { ...coreManifest.dependencies, ...backendDependencies },
    allowScripts: rootManifest.allowScripts,
  };
}

/** Writes the deployable server to `outputDirectory` and returns the bundled source paths. */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const manifest = createManifest();
  const { metafile } = await build({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: ENTRY_POINTS,
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    sourcemap: true,
    sourcesContent: false,
    metafile: true,
  });

  for (const file of COPIED_FILES) {
    await copyFile(
      path.join(REPOSITORY_ROOT, file),
      path.join(outputDirectory, path.basename(file)),
    );
  }
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  // Prunes the workspace's lockfile to the server, so a deployment installs the tested versions.
  await promisify(exec)('npm install --package-lock-only --offline --no-audit', {
    cwd: outputDirectory,
  });
  return Object.keys(metafile.inputs);
}
