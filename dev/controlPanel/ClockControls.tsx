import type { ReactElement } from "react";
import { useStore } from "zustand";

import { DAY_MS, HOUR_MS } from "@dinkhata/domain/time/localDay";

import { controlsStore, setControls } from "../controls";

const CLOCK_STEPS_MS = { "−1 hour": -HOUR_MS, "+1 hour": HOUR_MS, "+1 day": DAY_MS };

export function ClockControls(): ReactElement {
    const clockOffsetMs = useStore(controlsStore, (controls) => controls.clockOffsetMs);
    return (
        <fieldset>
            <legend>Clock of the phone and the server</legend>
            <p>Offset: {Math.round(clockOffsetMs / HOUR_MS)} hours</p>
            <div className="buttons">
                {Object.entries({ ...CLOCK_STEPS_MS, Reset: -clockOffsetMs }).map(([label, stepMs]) => (
                    <button
                        key={label}
                        onClick={() => void setControls({ clockOffsetMs: clockOffsetMs + stepMs })}
                    >
                        {label}
                    </button>
                ))}
            </div>
        </fieldset>
    );
}
