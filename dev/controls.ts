import { createStore } from "zustand";
import { persist } from "zustand/middleware";

import { SERVER_CONTROLS_PATH, type ServerControls, serverControlsSchema } from "./serverControls";

export const DEV_API_URL = process.env.EXPO_PUBLIC_DEV_API_URL ?? window.location.origin;

export interface DevControls extends ServerControls {
    platform: "android" | "ios";
    isOffline: boolean;
    isInBackground: boolean;
    isStorageFull: boolean;
}

export const controlsStore = createStore<DevControls>()(
    persist(
        (): DevControls => ({
            ...serverControlsSchema.parse({}),
            platform: "android",
            isOffline: false,
            isInBackground: false,
            isStorageFull: false,
        }),
        { name: "dev:controls", partialize: ({ isInBackground, ...controls }) => controls },
    ),
);

export async function sendServerControls(controls: ServerControls): Promise<void> {
    await fetch(DEV_API_URL + SERVER_CONTROLS_PATH, {
        method: "PUT",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(serverControlsSchema.parse(controls)),
    });
}

/** The server learns of a change first, so that the app's reaction meets the new server state. */
export async function setControls(changes: Partial<DevControls>): Promise<void> {
    const affectsServer = Object.keys(changes).some((name) => name in serverControlsSchema.shape);
    if (affectsServer) await sendServerControls({ ...controlsStore.getState(), ...changes });
    controlsStore.setState(changes);
}
