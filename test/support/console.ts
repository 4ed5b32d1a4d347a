export const consoleSpies = (['error', 'warn'] as const).map((method) =>
  jest.spyOn(console, method).mockImplementation(() => {}),
);

/** Runs `action` and discards what it logs, which would otherwise fail the test. */
export async function suppressConsole(action: () => Promise<unknown>) {
  await action();
  for (const spy of consoleSpies) spy.mockClear();
}
