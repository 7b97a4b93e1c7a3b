/** Handles the rejection of best-effort work that no caller waits for. */
export function ignoreError() {}
