import { type ReactElement, useSyncExternalStore } from "react";
import { useStore } from "zustand";

import { controlsStore, type DevControls, setControls } from "../controls";
import { ClockControls } from "./ClockControls";
import { ControlSwitch } from "./ControlSwitch";
import { NotificationControls } from "../notifications/NotificationControls";
import { SmsControls } from "../sms/SmsControls";
import { indexedDbKeyValueStore } from "../standIns/browserStorage";

/** Matches the breakpoint in layout.css. */
const wideWindowQuery = window.matchMedia("(min-width: 820px)");

function subscribeToWindowWidth(listener: () => void): () => void {
    wideWindowQuery.addEventListener("change", listener);
    return () => wideWindowQuery.removeEventListener("change", listener);
}

async function reinstallApp(): Promise<void> {
    await indexedDbKeyValueStore.clear();
    localStorage.clear();
    window.location.reload();
}

export function ControlPanel(): ReactElement {
    const platform = useStore(controlsStore, (controls) => controls.platform);
    const isWideWindow = useSyncExternalStore(subscribeToWindowWidth, () => wideWindowQuery.matches);

    async function changePlatform(value: string): Promise<void> {
        await setControls({ platform: value as DevControls["platform"] });
        window.location.reload();
    }

    return (
        <details className="panel" open={isWideWindow}>
            <summary>Dev controls</summary>
            {platform === "android" && <SmsControls />}
            <fieldset>
                <legend>Phone</legend>
                <label>
                    Platform
                    <select value={platform} onChange={(event) => void changePlatform(event.target.value)}>
                        <option value="android">Android</option>
                        <option value="ios">iOS</option>
                    </select>
                </label>
                <ControlSwitch name="isOffline" label="Offline" />
                <ControlSwitch name="isInBackground" label="App in background" />
                <ControlSwitch name="isStorageFull" label="Storage full" />
                <button onClick={() => void reinstallApp()}>Reinstall the app</button>
            </fieldset>
            <ClockControls />
            <NotificationControls />
            <fieldset>
                <legend>Server</legend>
                <ControlSwitch name="isSlow" label="Slow (past the timeout)" />
                <ControlSwitch name="isUnreachable" label="Unreachable" />
                <ControlSwitch name="isRateLimited" label="Answer 429" />
            </fieldset>
        </details>
    );
}
