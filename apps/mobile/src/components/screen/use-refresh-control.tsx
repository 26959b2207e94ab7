import { type QueryStatus, refreshAll } from "@reelhand/state/query/status";
import { type ReactElement, use, useState } from "react";
import type { RefreshControlProps } from "react-native";
import { RefreshControl } from "react-native";
import { ScreenInsetsContext } from "./insets";

export const useRefreshControl = (statuses: QueryStatus[]): ReactElement<RefreshControlProps> => {
	const { top } = use(ScreenInsetsContext);
	const [isRefreshing, setIsRefreshing] = useState(false);
	const refresh = (): void => {
		setIsRefreshing(true);
		void refreshAll(statuses).finally(() => setIsRefreshing(false));
	};
	return <RefreshControl refreshing={isRefreshing} onRefresh={refresh} progressViewOffset={top} />;
};
