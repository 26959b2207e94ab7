import { DAY_MS } from "@reelhand/models/units";
import * as yup from "yup";
import type { Runtime } from "./runtime";
import { createTypeGuard } from "./storage/mirrored-value";
import { defineStoredValue, readStoredValue, writeStoredValue } from "./storage/stored-value";

const MIN_SUCCESS_COUNT = 10;
const MIN_PROMPT_INTERVAL_MS = 180 * DAY_MS;

const storedReviewState = defineStoredValue(
	"review-prompt",
	createTypeGuard(
		yup.object({ successCount: yup.number().required(), promptedAt: yup.number().required() }),
	),
	{ successCount: 0, promptedAt: 0 },
);

/** Counts a successful add. Returns true if the app should ask for a rating now. */
export const recordSuccessfulAdd = (runtime: Runtime, now: number): boolean => {
	const { successCount, promptedAt } = readStoredValue(runtime, storedReviewState);
	const shouldPrompt =
		successCount + 1 >= MIN_SUCCESS_COUNT && now - promptedAt >= MIN_PROMPT_INTERVAL_MS;
	writeStoredValue(
		runtime,
		storedReviewState,
		shouldPrompt
			? { successCount: 0, promptedAt: now }
			: { successCount: successCount + 1, promptedAt },
	);
	return shouldPrompt;
};
