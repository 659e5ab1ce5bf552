import {fileURLToPath} from 'node:url';
import type {Command} from 'commander';
import {startServer, type Server} from '../server';

const SIGNALS = ['SIGINT', 'SIGTERM'];
const STOP_PATIENCE = 9000;

/** A second signal ends the process at once. */
function stopOnSignal(server: Server): void {
  function stop(): void {
    for (const signal of SIGNALS) process.off(signal, stop);
    // A silent mail server or database must not hold it. What is unfinished is still in its table.
    setTimeout(() => {
      console.error('Stopped with work unfinished. The next start resumes it.');
      process.exit(1);
    }, STOP_PATIENCE).unref();
    void server.close();
  }
  for (const signal of SIGNALS) process.on(signal, stop);
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the app in the browser')
    .action(async () => {
      // A log on a full disk loses lines, and the server goes on.
      process.stdout.on('error', () => undefined);
      // The build puts the browser app beside this file.
      const server = await startServer({
        env: process.env,
        webApp: fileURLToPath(new URL('web', import.meta.url)),
      });
      stopOnSignal(server);
      console.log(`Group Fitness is running at ${server.services.publicUrl()}`);
    });
}
