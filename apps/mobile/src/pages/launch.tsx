import { useServices } from "@reelhand/state/settings/store";
import { useStoredValue } from "@reelhand/state/storage/stored-value";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { storedLastTab } from "../layouts/last-tab";

export const LaunchPage = (): ReactElement => {
	const lastTab = useStoredValue(storedLastTab);
	const hasServices = useServices().length > 0;
	return <Redirect href={lastTab || hasServices ? `/${lastTab ?? "discover"}` : "/onboarding"} />;
};
