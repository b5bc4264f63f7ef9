#!/usr/bin/env node
const COMMANDS = {
  serve: 'Serve the app and its API (the default)',
  demo: 'Serve them with a sample account, in a data folder of its own',
  map: '[FILE] Install a road map from a .osm.pbf, or download the Philippines',
  prices: '[FILE…] Import DOE price PDFs or CSV, or look for new publications',
};

const [name = 'serve'] = process.argv.splice(2, 1);

if (Object.hasOwn(COMMANDS, name)) {
  await import(`./${name}.js`);
} else {
  const lines = Object.entries(COMMANDS).map(([command, does]) => `  ${command.padEnd(8)}${does}`);
  console.log(['Usage: fueltoll [COMMAND]', ...lines].join('\n'));
  process.exitCode = ['help', '--help', '-h'].includes(name) ? 0 : 1;
}
