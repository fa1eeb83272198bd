// Turns index.tsx into one function that holds all of the app's own code. Each call starts with fresh
// modules, as a launch does, while the libraries, which take seconds to load, are loaded once.
const { createTransformer } = require('babel-jest');
const { buildSync } = require('esbuild');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const worklets = createTransformer({ configFile: false, plugins: ['react-native-worklets/plugin'] });

function bundle(entry) {
  const routeFiles = readdirSync(path.join(entry, '../app'), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => `./${file.replaceAll(path.sep, '/')}`);
  return buildSync({
    entryPoints: [entry],
    bundle: true,
    write: false,
    format: 'cjs',
    packages: 'external',
    tsconfigRaw: { compilerOptions: { jsx: 'react-jsx' } },
    alias: { '@': path.dirname(entry) },
    inject: [require.resolve('./routeContext.js')],
    define: { ROUTE_FILES: JSON.stringify(routeFiles.join()) },
    banner: { js: 'module.exports = function runEntry() {' },
    footer: { js: '};' },
    sourcemap: 'inline',
    sourcesContent: false,
  }).outputFiles[0].text;
}

module.exports = {
  getCacheKey: (_source, entry, options) => worklets.getCacheKey(bundle(entry), entry, options),
  process: (_source, entry, options) => worklets.process(bundle(entry), entry, options),
};
