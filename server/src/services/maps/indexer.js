import { runCommand } from '../../commands/run.js';
import { readExtract } from './extract.js';
import { writeIndex } from './indexFile.js';

// A program of its own, like the tile builder, so that its long stretches of work can be stopped at
// once. It prints the share of the extract that it has read.
await runCommand(async ([file, folder, id]) =>
  writeIndex(folder, id, await readExtract(file, (share) => console.log(String(share)))),
);
