import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** Resolves once the program has gone: to null, or to its last words if it failed or was stopped. */
export function runProgram(program, args, { signal, onLine }) {
  const child = spawn(program, args, { signal, stdio: ['ignore', 'pipe', 'pipe'] });
  let lastWords;
  for (const input of [child.stdout, child.stderr])
    createInterface({ input }).on('line', (line) => onLine((lastWords = line.trim())));
  child.on('error', (error) => (lastWords = error.message));
  return new Promise((resolve) => {
    child.on('close', (code, killedBy) => {
      if (killedBy === 'SIGKILL') lastWords = 'The build was killed, perhaps for lack of memory';
      resolve(code === 0 ? null : lastWords || `The build ended with ${killedBy ?? code}`);
    });
  });
}
