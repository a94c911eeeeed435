/** Also with a delay of 0, pending touches and renders run before this resolves. */
export function waitForTimeout(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
