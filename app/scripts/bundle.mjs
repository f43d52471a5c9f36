// Bundles the app for both phones and compiles it to Hermes bytecode, which catches what only a browser accepts.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const folderOf = (name) => path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const run = (program, ...args) => execFileSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });

const HERMESC = { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' };
const hermesc = path.join(folderOf('hermes-compiler'), 'hermesc', HERMESC[process.platform]);
const cli = path.join(folderOf('react-native'), 'cli.js');
const output = '.cache/bundles';

mkdirSync(output, { recursive: true });
for (const platform of ['ios', 'android']) {
  const [script, bytecode] = [`${output}/${platform}.js`, `${output}/${platform}.hbc`];
  const options = `--platform ${platform} --entry-file index.js --dev false --minify false --bundle-output ${script}`;
  run(process.execPath, cli, 'bundle', ...options.split(' '), ...process.argv.slice(2));
  run(hermesc, '-emit-binary', '-O', '-w', '-out', bytecode, script);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
