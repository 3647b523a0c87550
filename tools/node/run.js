// Usage: node [NODE FLAGS] tools/node/run.js SCRIPT [ARGUMENTS]
// Runs a script that imports the app's code, with the fakes in place of the native libraries.
const fs = require('node:fs');
const path = require('node:path');
const { build } = require('esbuild');
const { FAKES_WITHOUT_SCREENS: FAKES } = require('../../tests/fakes/replacements');

const root = path.join(__dirname, '..', '..');

const fakes = {
  name: 'fakes',
  setup: (bundler) =>
    bundler.onResolve({ filter: /native|expo|SQLite/ }, ({ path: name }) => FAKES[name] && { path: FAKES[name] }),
};

async function run(script) {
  const outfile = path.join(root, '.build', `${path.basename(script, '.js')}-${process.pid}.js`);
  await build({
    entryPoints: [script],
    outfile,
    bundle: true,
    platform: 'node',
    resolveExtensions: ['.native.js', '.js', '.json'],
    external: ['better-sqlite3', '@playwright/test', 'serve-handler'],
    plugins: [fakes],
    logLevel: 'error',
  });
  process.on('exit', () => fs.rmSync(outfile, { force: true }));
  // The script sees itself as the program, so it can start copies of itself.
  process.argv.splice(1, 2, outfile);
  await require(outfile).main(process.argv.slice(2));
}

run(process.argv[2]).catch((error) => {
  console.error(error.forUser ? error.message : error);
  process.exitCode = 1;
});
