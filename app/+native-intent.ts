/**
 * No outside link selects a route or passes it a parameter. The app starts on Home, and stays on its screen when it
 * is running. Shared and opened files arrive through `IncomingShares` instead.
 */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
