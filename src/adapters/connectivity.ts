import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { Connectivity } from "../dependencies/platform";

/** An unknown state counts as online, so that the request itself decides. */
function isOnlineState({ isConnected }: NetworkState): boolean {
    return isConnected !== false;
}

export const deviceConnectivity: Connectivity = {
    isOnline: () => getNetworkStateAsync().then(isOnlineState, () => true),
    subscribe(listener) {
        const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
        return () => subscription.remove();
    },
};
