import type { ReactElement } from "react";
import { useStore } from "zustand";

import { type Timestamp, toLocalDateTime } from "@dinkhata/domain/time/localDay";

import { devNotifications } from "./devNotifications";
import { controlledClock } from "../standIns/controlledDevice";

const PERMISSION_FIELDS = [
    ["permission", "Permission"],
    ["promptOutcome", "Answer to the prompt"],
] as const;

function formatDueAt(dueAt: Timestamp): string {
    return toLocalDateTime(dueAt, controlledClock.getTimezone()).replace("T", " ");
}

export function NotificationControls(): ReactElement {
    const { scheduled, delivered, ...permissions } = useStore(devNotifications.store);
    return (
        <fieldset>
            <legend>Notifications</legend>
            {PERMISSION_FIELDS.map(([name, label]) => (
                <label key={name}>
                    {label}
                    <select
                        value={permissions[name]}
                        onChange={(event) =>
                            void devNotifications.store.setState({ [name]: event.target.value })
                        }
                    >
                        <option value="granted">Granted</option>
                        <option value="denied">Denied</option>
                        <option value="blocked">Blocked</option>
                    </select>
                </label>
            ))}
            <p>{scheduled ? `Next: ${formatDueAt(scheduled.dueAt)}` : "Nothing is scheduled."}</p>
            {delivered && (
                <button onClick={() => void devNotifications.tapNotification()}>
                    <strong>{delivered.title}</strong> ({formatDueAt(delivered.dueAt)})
                    <br />
                    {delivered.body}
                </button>
            )}
        </fieldset>
    );
}
