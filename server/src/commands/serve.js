import { startServer } from '../server.js';
import { closeOnSignal, runCommand } from './run.js';

await runCommand(async () => {
  const { url, close } = await startServer(process.env);
  closeOnSignal(close);
  console.log(`Fuel Toll Cost Tracker is at ${url}`);
});
