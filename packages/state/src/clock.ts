import { MINUTE_MS, SECOND_MS } from "@reelhand/models/units";
import { atom } from "jotai";
import { useRuntimeAtom } from "./runtime-context";

const currentMinuteAtom = atom(Date.now());

currentMinuteAtom.onMount = (setTime) => {
	const updateTime = (): void =>
		setTime((time) => (Math.abs(Date.now() - time) < MINUTE_MS ? time : Date.now()));
	updateTime();
	// Timers pause while the app is suspended, so the check is more frequent than the updates.
	const timer = setInterval(updateTime, 5 * SECOND_MS);
	return () => clearInterval(timer);
};

/** Returns the current time, updated once a minute. */
export const useCurrentTime = (): number => useRuntimeAtom(currentMinuteAtom);
