import { Refusal } from '#core';

/** Runs a command. A refusal is one line for the operator, where a fault is a stack trace. */
export async function runCommand(command) {
  try {
    await command(process.argv.slice(2));
  } catch (error) {
    console.error(error instanceof Refusal ? error.message : error);
    process.exit(1);
  }
}

export function closeOnSignal(close) {
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
  }
}
