import { useCallback, useSyncExternalStore } from "react";

import { type LocalDate, MINUTE_MS, toLocalDate } from "@dinkhata/domain/time/localDay";

import { useDependencies } from "./DependenciesContext";

/** Re-evaluates `selectValue` at each minute boundary and lifecycle change, and renders when it differs. */
export function useClockValue<Value extends string | number | boolean>(
    selectValue: (now: Date, timezone: string) => Value,
): Value {
    const { clock, lifecycle } = useDependencies();
    const subscribeToClock = useCallback(
        (onChange: () => void) => {
            let timer: ReturnType<typeof setTimeout> | undefined;
            function handleTick(): void {
                clearTimeout(timer);
                timer = setTimeout(handleTick, MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS));
                onChange();
            }
            handleTick();
            const unsubscribe = lifecycle.subscribe(handleTick);
            return () => {
                clearTimeout(timer);
                unsubscribe();
            };
        },
        [clock, lifecycle],
    );
    return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getNow(), clock.getTimezone()));
}

export function useLocalDay(): { today: LocalDate; timezone: string } {
    return { today: useClockValue(toLocalDate), timezone: useClockValue((_now, timezone) => timezone) };
}
