import type { FlagObserver } from "@reelhand/state/ports";
import {
	addNetworkStateListener,
	getNetworkStateAsync,
	type NetworkState,
	NetworkStateType,
} from "expo-network";
import { AppState } from "react-native";

// `isInternetReachable` is false on a home network without internet, and `isConnected` is false on
// Android for a link of unknown type. Servers may be reachable in both cases.
const hasNetworkLink = (state: NetworkState): boolean => state.type !== NetworkStateType.NONE;

export const observeNetwork: FlagObserver = (listener) => {
	void getNetworkStateAsync().then((state) => listener(hasNetworkLink(state)));
	addNetworkStateListener((state) => listener(hasNetworkLink(state)));
};

export const observeForeground: FlagObserver = (listener) => {
	listener(AppState.currentState !== "background");
	AppState.addEventListener("change", (state) => listener(state !== "background"));
};
