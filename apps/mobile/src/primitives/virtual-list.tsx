import { ScreenVisibilityContext } from "@reelhand/state/runtime-context";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { FlashList } from "@shopify/flash-list";
import { Activity, type ReactElement, type Ref, use } from "react";
import { Platform } from "react-native";

const NO_POSITION_TRACKING = { disabled: true };

export const VirtualList = <Item,>(
	props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement => {
	// A browser gives a hidden screen no layout. FlashList would measure its rows as empty and mount them all.
	const hasLayout = use(ScreenVisibilityContext) || Platform.OS !== "web";
	return (
		<Activity mode={hasLayout ? "visible" : "hidden"}>
			<FlashList
				keyboardShouldPersistTaps="handled"
				maintainVisibleContentPosition={NO_POSITION_TRACKING}
				{...props}
			/>
		</Activity>
	);
};
