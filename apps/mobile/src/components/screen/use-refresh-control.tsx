import { type QueryStatus, refreshAll } from "@reelhand/state/query/status";
import { useRuntime } from "@reelhand/state/runtime-context";
import { refetchFailedQueries } from "@reelhand/state/services/health";
import { type ReactElement, use, useState } from "react";
import type { RefreshControlProps } from "react-native";
import { RefreshControl } from "react-native";
import { ScreenInsetsContext } from "./insets";

export const useRefreshControl = (statuses: QueryStatus[]): ReactElement<RefreshControlProps> => {
	const { top } = use(ScreenInsetsContext);
	const [isRefreshing, setIsRefreshing] = useState(false);
	const runtime = useRuntime();
	const refreshScreen = (): void => {
		setIsRefreshing(true);
		// Posters have no status of their own.
		refetchFailedQueries(runtime, []);
		void refreshAll(statuses).finally(() => setIsRefreshing(false));
	};
	return (
		<RefreshControl refreshing={isRefreshing} onRefresh={refreshScreen} progressViewOffset={top} />
	);
};
