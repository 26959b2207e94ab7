import type { QueryStatus } from "@reelhand/state/query/status";
import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";
import { ReadableColumn } from "./readable-column";
import { useRefreshControl } from "./use-refresh-control";

type Props = PropsWithChildren<{
	/** Enables pull to refresh for these queries. */
	statuses?: QueryStatus[];
	onScroll?: (offset: number) => void;
}>;

export const ScrollBody = ({ statuses, onScroll, children }: Props): ReactElement => {
	const refreshControl = useRefreshControl(statuses ?? []);
	return (
		<ScrollView
			refreshControl={statuses && refreshControl}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			tabIndex={0}
			scrollEventThrottle={100}
			onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
		>
			<ReadableColumn>{children}</ReadableColumn>
		</ScrollView>
	);
};
