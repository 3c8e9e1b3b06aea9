/** Runs the server's Python interpreter in `server/` with this script's arguments. */
import { waitForExit } from './lib/processes';
import { spawnPython } from './lib/python';

const child = spawnPython(process.argv.slice(2));

// The terminal sends SIGINT to the child as well. This process only waits for it to exit.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => child.kill('SIGTERM'));

void waitForExit(child).then((exitCode) => process.exit(exitCode));
