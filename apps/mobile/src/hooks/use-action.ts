import { useWriteAccess } from "@reelhand/state/command";
import { useState } from "react";
import type { Action } from "../actions/action";
import { runHandler } from "../actions/feedback";
import { openPaywall } from "../actions/navigation";

type ActionState = { onPress: () => void; isDisabled: boolean; isLocked: boolean; isBusy: boolean };

export const useAction = (
	action: Pick<Action, "onPress" | "isDisabled" | "writesTo">,
): ActionState => {
	const access = useWriteAccess(action.writesTo);
	const [isBusy, setIsBusy] = useState(false);
	const runAction = async (): Promise<void> => {
		const result = action.onPress();
		if (result instanceof Promise) {
			setIsBusy(true);
			await result.finally(() => setIsBusy(false));
		}
	};
	return {
		onPress: access === "locked" ? openPaywall : () => void runHandler(runAction),
		isDisabled: isBusy || access === "offline" || action.isDisabled === true,
		isLocked: access === "locked",
		isBusy,
	};
};
