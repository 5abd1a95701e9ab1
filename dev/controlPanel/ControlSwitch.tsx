import type { ReactElement } from "react";
import { useStore } from "zustand";

import { controlsStore, type DevControls, setControls } from "../controls";

export function ControlSwitch({
    name,
    label,
}: {
    name: Extract<keyof DevControls, `is${string}`>;
    label: string;
}): ReactElement {
    const isChecked = useStore(controlsStore, (controls) => controls[name]);
    return (
        <label>
            {label}
            <input
                type="checkbox"
                checked={isChecked}
                onChange={() => void setControls({ [name]: !isChecked })}
            />
        </label>
    );
}
