import { createTypeGuard } from "@reelhand/state/storage/mirrored-value";
import { defineStoredValue } from "@reelhand/state/storage/stored-value";
import { TAB_NAMES } from "@reelhand/ui/tabs";
import * as yup from "yup";

/** The tab that the next launch opens. Null until the user has left onboarding. */
export const storedLastTab = defineStoredValue(
	"last-tab",
	createTypeGuard(yup.string().oneOf(TAB_NAMES).nullable().defined()),
	null,
);
