import { router, useLocalSearchParams } from "expo-router";

/** Keeps a tab's selected view in the `view` route parameter, so that a link can open it. */
export const useViewParam = <ViewName extends string>(
	views: readonly [ViewName, ...ViewName[]],
): [ViewName, (view: ViewName) => void] => {
	const { view } = useLocalSearchParams<{ view?: string }>();
	return [
		views.find((candidate) => candidate === view) ?? views[0],
		(nextView) => router.setParams({ view: nextView }),
	];
};
