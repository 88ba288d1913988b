// Builds the iOS and Android release bundles, checks their modules and compiles them to bytecode.
import fs from 'node:fs';
import path from 'node:path';

import {
  createTemporaryDirectory,
  PROJECT_DIRECTORY,
  runCommand,
  runScript,
  ScriptError,
} from '../script';

const DEVELOPMENT_MODULE = /^(dev|test)[/\\]/;

/** The binaries of the hermes-compiler package, by `<platform>-<arch>`. It has none for Linux on Arm. */
const HERMESC_PATHS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

function listModules(sourceMapPath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

async function compileBytecode(bundlePath: string): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) {
    return `NOT compiled, because there is no hermesc for ${host}`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return `${(fs.statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`;
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = path.join(createTemporaryDirectory(), `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave optimization to hermesc.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const modules = listModules(sourceMapPath);
  const developmentModules = modules.filter(name =>
    DEVELOPMENT_MODULE.test(name),
  );
  if (developmentModules.length > 0) {
    throw new ScriptError(
      `The ${platform} release bundle contains: ${developmentModules.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${modules.length} modules, ${await compileBytecode(bundlePath)}`,
  );
}

runScript(async () => {
  await checkBundle('ios');
  await checkBundle('android');
});
