import { type RefObject, useEffect, useRef } from "react";
import { AccessibilityInfo, Platform, type View } from "react-native";

/** Returns a ref whose view takes the screen reader's focus, or the keyboard's in a browser. */
export function useAccessibilityFocus(shouldFocus: boolean): RefObject<View | null> {
    const viewRef = useRef<View>(null);
    useEffect(() => {
        if (!shouldFocus) return;
        // The native view is mounted after the effect, by the next frame.
        const frameId = requestAnimationFrame(() => {
            if (!viewRef.current) return;
            if (Platform.OS === "web") viewRef.current.focus();
            else AccessibilityInfo.sendAccessibilityEvent(viewRef.current, "focus");
        });
        return () => cancelAnimationFrame(frameId);
    }, [shouldFocus]);
    return viewRef;
}
