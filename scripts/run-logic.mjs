// Runs a TypeScript entry that uses the app's logic: on Hermes if HERMES names its program, or else on Node.
// Usage: run-logic.mjs ENTRY [PART...]. The entry runs afresh for each PART, and reads it and SEED from `process.env`.
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const [entry, ...parts] = process.argv.slice(2);
const HERMES = process.env.HERMES;
const SEED = process.env.SEED ?? '';

/** The builds of each library that Metro would take for a phone. */
const AS_METRO = {
  platform: 'browser',
  conditions: ['react-native'],
  mainFields: ['react-native', 'browser', 'main'],
};

async function bundle(contents, options) {
  const { outputFiles } = await build({
    stdin: { contents, resolveDir: '.' },
    bundle: true,
    write: false,
    logLevel: 'error',
    loader: { '.xlsx': 'binary', '.csv': 'binary', '.tsv': 'binary' },
    target: 'es2022',
    ...options,
  });
  return outputFiles[0].text;
}

const settingsFor = (part) => ({
  define: { 'process.env.SEED': JSON.stringify(SEED), 'process.env.PART': JSON.stringify(part) },
});

const run = (program, ...parameters) => execFileSync(program, parameters, { stdio: 'inherit' });

async function runOnNode(file, part) {
  writeFileSync(file, await bundle(`import './${entry}';`, { platform: 'node', ...settingsFor(part) }));
  // A phone has no JIT either.
  run(process.execPath, '--jitless', '--no-expose-wasm', '--expose-gc', file);
}

async function runOnHermes(file, part) {
  const source = await bundle(`import './scripts/phone-globals.js'; import './${entry}';`, {
    ...AS_METRO,
    ...settingsFor(part),
  });
  const caller = { name: 'metro', platform: 'android', engine: 'hermes' };
  const { code } = await transformAsync(source, {
    filename: 'logic.js',
    caller,
    compact: false,
    envName: 'production',
  });
  // Again, for the helpers that Babel has asked for.
  writeFileSync(file, await bundle(code, AS_METRO));
  run(HERMES, '-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file);
  run(HERMES, `${file}.hbc`);
}

const folder = mkdtempSync(path.join(tmpdir(), 'doorbook-'));
try {
  for (const part of parts.length > 0 ? parts : [''])
    await (HERMES ? runOnHermes : runOnNode)(path.join(folder, 'logic.js'), part);
} finally {
  rmSync(folder, { recursive: true });
}
