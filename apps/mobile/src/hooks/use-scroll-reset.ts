import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";

/** Returns a ref for a list that scrolls to its start whenever `resetKey` changes. */
export const useScrollReset = <Item>(
	resetKey: string | undefined,
): RefObject<FlashListRef<Item> | null> => {
	const listRef = useRef<FlashListRef<Item>>(null);
	useEffect(() => {
		if (resetKey !== undefined) {
			listRef.current?.scrollToOffset({ offset: 0, animated: false });
		}
	}, [resetKey]);
	return listRef;
};
