import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DARK_THEME, LIGHT_THEME, ThemeContext } from "./theme";

/** The app's root view. It follows the system's light or dark setting. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
    const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
    return (
        <ThemeContext value={theme}>
            <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
                {children}
            </SafeAreaProvider>
        </ThemeContext>
    );
}
