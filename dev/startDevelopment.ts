import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand, waitForShutdownSignal } from '../server/runCommand';
import { startBackend } from './startBackend';

// Usage: npm run dev [-- OPTIONS]. The options go to `expo start`.
runCommand(async () => {
  const { port, stopBackend } = await startBackend();
  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      // The app uses no Expo account or hosted service, so the CLI needs no network.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(port),
      },
    },
  );

  await Promise.race([once(metro, 'exit'), waitForShutdownSignal()]);
  metro.kill();
  await stopBackend();
  process.exitCode = metro.exitCode ?? 0;
});
