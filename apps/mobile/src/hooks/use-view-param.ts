import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

/** Keeps a tab's selected view in the `view` route parameter, so that a link can open it. */
export const useViewParam = <ViewName extends string>(
	views: readonly [ViewName, ...ViewName[]],
): [ViewName, (view: ViewName) => void] => {
	const { view } = useLocalSearchParams<{ view?: string }>();
	// Pressing a tab clears its parameters, but it should reopen on the view that it was left on.
	const [lastView, setLastView] = useState(view);
	if (view && view !== lastView) {
		setLastView(view);
	}
	return [
		views.find((candidate) => candidate === lastView) ?? views[0],
		(nextView) => router.setParams({ view: nextView }),
	];
};
