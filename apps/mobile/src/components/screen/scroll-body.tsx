import type { QueryStatus } from "@reelhand/state/query/status";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { ReadableColumn } from "./readable-column";
import { useRefreshControl } from "./use-refresh-control";

/** With `statuses`, the user can pull to refresh them. */
export const ScrollBody = ({
	statuses,
	children,
}: PropsWithChildren<{ statuses?: QueryStatus[] }>): ReactElement => {
	const refreshControl = useRefreshControl(statuses ?? []);
	return (
		<ScrollView
			refreshControl={statuses && refreshControl}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			tabIndex={0}
		>
			<ReadableColumn>{children}</ReadableColumn>
		</ScrollView>
	);
};
