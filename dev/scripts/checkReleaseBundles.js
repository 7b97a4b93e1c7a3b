const fs = require('node:fs');
const path = require('node:path');
const { runExpo } = require('./expo');
const { BUILD_DIRECTORY } = require('./paths');

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'release');
const PLATFORMS = ['ios', 'android'];

function checkBundle(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json')));
  const { bundle, assets } = metadata.fileMetadata[platform];
  const getSize = (file) => fs.statSync(path.join(OUTPUT_DIRECTORY, file)).size;
  const { sources } = JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, `${bundle}.map`)));

  if (!sources.includes('/App.js')) throw new Error(`The ${platform} source map has no /App.js.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${devSources.join(', ')}.`);
  }

  const assetSize = assets.reduce((total, asset) => total + getSize(asset.path), 0);
  const toKilobytes = (byteCount) => `${Math.round(byteCount / 1000)} kB`;
  console.log(
    `${platform}: ${toKilobytes(getSize(bundle))} code, ${toKilobytes(assetSize)} assets`,
  );
}

/** Exports the iOS and Android release bundles, prints their size, and fails on any dev/ file. */
async function checkReleaseBundles() {
  await runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // Hermes ships no bytecode compiler for Arm Linux.
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkBundle);
}

checkReleaseBundles();
