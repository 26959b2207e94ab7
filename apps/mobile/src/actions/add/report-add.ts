import { recordSuccessfulAdd } from "@reelhand/state/review-prompt";
import type { Runtime } from "@reelhand/state/runtime";
import { t } from "@reelhand/translations";
import { isAvailableAsync, requestReview } from "expo-store-review";
import { showSuccess } from "../feedback";

export const reportSuccessfulAdd = async (
	runtime: Runtime,
	serviceNames: string[],
): Promise<void> => {
	showSuccess(t("add.added", { names: serviceNames.join(", ") }));
	if (recordSuccessfulAdd(runtime, Date.now()) && (await isAvailableAsync())) {
		// The add has succeeded, so a store that cannot show its prompt is not the user's concern.
		await requestReview().catch(() => undefined);
	}
};
