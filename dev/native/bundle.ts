import { readFileSync } from 'node:fs';
import { SourceMap, type SourceMapping } from 'node:module';
import { dirname, join, relative } from 'node:path';
import { findUnguardedGlobals } from './missingGlobals';
import { run } from './run';

const NOT_SHIPPED =
  /^(dev|test|e2e|src\/__tests__)\/|node_modules\/(react-native-web|canvaskit-wasm)\//;

const HERMESC = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  process.platform === 'darwin' ? 'hermesc/osx-bin' : 'hermesc/linux64-bin',
  'hermesc',
);

const inProject = (source: string) => relative('.', source);

function relianceOnMissingGlobals(code: string, map: SourceMap) {
  return findUnguardedGlobals(code).map(({ name, line, column }) => {
    const origin = map.findEntry(line - 1, column) as SourceMapping;
    const source = inProject(origin.originalSource);
    return `${source}:${origin.originalLine + 1} relies on ${name}, which Hermes lacks`;
  });
}

/** Bundles and compiles as a release build does, and returns what is wrong. */
export function checkBundle(platform: string, folder: string) {
  const bundle = join(folder, `${platform}.js`);
  run(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${join(folder, platform)}`,
  );
  run(HERMESC, '-emit-binary', '-O', '-w', `-out=${bundle}.hbc`, bundle);

  const map = new SourceMap(JSON.parse(readFileSync(`${bundle}.map`, 'utf8')));
  return [
    ...map.payload.sources
      .map(inProject)
      .filter(source => NOT_SHIPPED.test(source))
      .map(source => `${source} must not be shipped`),
    ...relianceOnMissingGlobals(readFileSync(bundle, 'utf8'), map),
  ];
}
