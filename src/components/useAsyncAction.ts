import { useRef, useState } from "react";

import { useShowSnackbar } from "./SnackbarProvider";

export const SAVE_FAILURE_TEXT = "Couldn't save on this phone. Free up some space and try again.";

/**
 * Turns an asynchronous operation into an event handler. A call during a run is ignored, and a
 * rejection shows `failureText` in the snackbar.
 */
export function useAsyncAction<Args extends unknown[]>(
    operation: (...args: Args) => Promise<unknown>,
    failureText = SAVE_FAILURE_TEXT,
): [runAction: (...args: Args) => void, isRunning: boolean] {
    const showSnackbar = useShowSnackbar();
    // State alone would let two taps in one frame both start a run.
    const isRunningRef = useRef(false);
    const [isRunning, setIsRunning] = useState(false);

    function setRunState(value: boolean): void {
        isRunningRef.current = value;
        setIsRunning(value);
    }

    function runAction(...args: Args): void {
        if (isRunningRef.current) return;
        setRunState(true);
        void operation(...args)
            .catch(() => showSnackbar({ text: failureText }))
            .finally(() => setRunState(false));
    }

    return [runAction, isRunning];
}
