/** Each worker's API and console take the two next free numbers after this port. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 18_080);

export function getWorkerPorts(workerIndex: number) {
  const apiPort = PREVIEW_PORT + 1 + 2 * workerIndex;
  return { apiPort, consolePort: apiPort + 1 };
}
