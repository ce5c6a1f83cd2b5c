import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { OFFLINE_EXPO } from '../../dev/stack/environment';
import { inProject } from '../../dev/stack/folders';
import { exitWithMessage } from '../../dev/stack/launch';
import { packageCommand } from '../../dev/stack/program';
import { buildBundle, PRODUCTION_BUNDLE } from '../../functions/buildBundle';
import { faultsOf, inMegabytes, MAX_BYTECODE_BYTES, type Artifact } from './rules';

const PLATFORMS = ['android', 'ios'];
const EXPORT = inProject('.local/release/app');
/** Metro's cache keeps inlined settings, so the placeholders must never reach the usual one. */
const CACHE = inProject('.local/release/cache');

const PLACEHOLDERS = {
  EXPO_PUBLIC_APP_ID: 'com.example.kitna',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'AIza'.padEnd(39, '0'),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'kitna-placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:0:web:0',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '0-ios.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: '0-android.apps.googleusercontent.com',
  EXPO_PUBLIC_FACEBOOK_APP_ID: '0',
};

const exportApp = (): void => {
  const platforms = PLATFORMS.map(platform => `--platform=${platform}`);
  const [expo, ...args] = packageCommand('expo', 'export', ...platforms, '--source-maps');
  mkdirSync(CACHE, { recursive: true });
  execFileSync(expo, [...args, `--output-dir=${EXPORT}`], {
    cwd: inProject(),
    env: { ...process.env, ...OFFLINE_EXPO, ...PLACEHOLDERS, EXPO_NO_DOTENV: '1', TMPDIR: CACHE },
    stdio: 'pipe',
  });
};

const readExported = <Content>(file: string): Content =>
  JSON.parse(readFileSync(path.join(EXPORT, file), 'utf8')) as Content;

const nativeBundle = (platform: string): Artifact => {
  type Metadata = { fileMetadata: Record<string, { bundle: string }> };
  const bundle = readExported<Metadata>('metadata.json').fileMetadata[platform]?.bundle;
  if (!bundle?.endsWith('.hbc')) throw new Error(`The export has no bytecode for ${platform}.`);
  const { sources } = readExported<{ sources: string[] }>(`${bundle}.map`);
  return {
    name: `The ${platform} bytecode`,
    bytes: statSync(path.join(EXPORT, bundle)).size,
    maxBytes: MAX_BYTECODE_BYTES,
    sources: sources.map(source => source.replace(/^\//, '')),
    entry: 'index.ts',
  };
};

const functionsBundle = async (): Promise<Artifact> => {
  const { inputs, outputs } = await buildBundle(PRODUCTION_BUNDLE);
  return {
    name: 'The functions bundle',
    bytes: Object.values(outputs).reduce((sum, { bytes }) => sum + bytes, 0),
    sources: Object.keys(inputs),
    entry: 'functions/src/index.ts',
  };
};

const main = async (): Promise<void> => {
  console.log('Building the functions and both native bundles…');
  const functions = await functionsBundle();
  exportApp();
  const artifacts = [...PLATFORMS.map(nativeBundle), functions];
  for (const { name, bytes, sources } of artifacts) {
    console.log(`${name}: ${inMegabytes(bytes)} from ${sources.length} files`);
  }
  const faults = artifacts.flatMap(faultsOf);
  if (faults.length > 0) throw new Error(faults.join('\n'));
  console.log('Nothing from dev/ or test/ is inside, and no unused font.');
};

main().catch(exitWithMessage);
