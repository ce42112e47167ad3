import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './run';

const readPackage = (folder: string) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

/** Runs autolinking and codegen, and returns the libraries that either missed. */
export function checkLinking(platform: string, folder: string) {
  const linked = JSON.parse(
    run('react-native', 'config', `--platform=${platform}`),
  ).dependencies;
  const output = join(folder, `${platform}-codegen`);
  run(
    'react-native',
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${output}`,
  );
  const generated = readdirSync(output, { recursive: true, encoding: 'utf8' });

  return Object.keys(readPackage('.').dependencies).flatMap(name => {
    const library = join('node_modules', name);
    if (
      existsSync(join(library, 'android')) &&
      !linked[name]?.platforms[platform]
    ) {
      return `${name} has native code and is not autolinked`;
    }
    const spec: string | undefined = readPackage(library).codegenConfig?.name;
    return spec && !generated.some(path => path.includes(spec))
      ? `Codegen wrote nothing for ${name}`
      : [];
  });
}
