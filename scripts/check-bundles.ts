// Everything about the phone builds that can be checked without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = path.resolve('build/phone');
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};
const BILLING_SPEC_FILES = {
  android: 'NativeStoreBillingSpec.java',
  ios: 'TwoDownSpecs.h',
};

function runReactNative(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {encoding: 'utf8'});
}

function checkAutolinking() {
  type Config = {
    dependencies: Record<string, {platforms: Record<Platform, unknown>}>;
  };
  const {dependencies}: Config = JSON.parse(runReactNative(['config']));
  for (const [name, {platforms}] of Object.entries(dependencies)) {
    for (const platform of PLATFORMS) {
      assert(platforms[platform], `${name} does not link on ${platform}`);
    }
  }
  console.log(`autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(platform: Platform) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputPath}`,
  ]);
  const expectedFile = BILLING_SPEC_FILES[platform];
  const files = readdirSync(outputPath, {recursive: true, encoding: 'utf8'});
  assert(
    files.some(file => path.basename(file) === expectedFile),
    `codegen for ${platform} did not write ${expectedFile}`,
  );
  console.log(`${platform}: codegen wrote ${expectedFile}`);
}

/** Writes a bundle and its source map, and returns the bundle's path. */
function buildBundle(platform: Platform, entryFile: string): string {
  const bundleName = `${entryFile.replace(/\W/g, '-')}.${platform}.bundle`;
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundleName);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

function listDevelopmentSources(bundlePath: string): string[] {
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources: string[] = sourceMap.sources;
  return sources
    .map(source => path.relative(process.cwd(), source))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function compileBytecode(platform: Platform, bundlePath: string) {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `no hermesc is known for platform ${process.platform}`);
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(path.join('node_modules/hermes-compiler/hermesc', hermescPath), [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: release bytecode is ${megabytes} MB`);
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();

for (const platform of PLATFORMS) {
  checkCodegen(platform);

  const releaseBundlePath = buildBundle(platform, 'index.js');
  assert.deepEqual(
    listDevelopmentSources(releaseBundlePath),
    [],
    `the ${platform} release bundle holds development sources`,
  );
  compileBytecode(platform, releaseBundlePath);

  // The debug entry point must bundle too, and it proves that the pattern detects its sources.
  const debugSources = listDevelopmentSources(
    buildBundle(platform, 'dev/index.tsx'),
  );
  assert(
    debugSources.includes('dev/index.tsx'),
    'dev/index.tsx is not in its own source map',
  );
  console.log(`${platform}: only the debug bundle holds dev/ and test/`);
}
