export const waitForDelay = (delayMs: number): Promise<void> =>
	new Promise((resolve) => setTimeout(resolve, delayMs));

/** Ends the current task, so that input and drawing can run between two parts of a long computation. */
export const yieldToEventLoop = (): Promise<void> => waitForDelay(0);
