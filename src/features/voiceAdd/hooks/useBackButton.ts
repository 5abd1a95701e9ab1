import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button, instead of the navigator, while the caller is mounted. */
export function useBackButton(onBack: () => void): void {
    useEffect(() => {
        if (Platform.OS !== "android") return;
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);
}
