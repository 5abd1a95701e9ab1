import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { ActivityIndicator, StyleSheet } from "react-native";

import { ErrorScreen } from "./src/components/ErrorScreen";
import { SnackbarProvider } from "./src/components/SnackbarProvider";
import type { AppDependencies } from "./src/dependencies/appDependencies";
import { DependenciesContext } from "./src/dependencies/DependenciesContext";
import { RootNavigator } from "./src/navigation/RootNavigator";
import { RuntimeContext } from "./src/runtime/RuntimeContext";
import { useLoadedRuntime } from "./src/runtime/useLoadedRuntime";
import { useTheme } from "./src/theme/theme";
import { ThemeProvider } from "./src/theme/ThemeProvider";
import { FONT_ASSETS } from "./src/theme/typography";

interface AppProps {
    dependencies: AppDependencies;
}

export function App({ dependencies }: AppProps): ReactElement {
    return (
        <ThemeProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={ErrorScreen}>
                <AppContent dependencies={dependencies} />
            </ErrorBoundary>
        </ThemeProvider>
    );
}

function AppContent({ dependencies }: AppProps): ReactElement {
    const { colors } = useTheme();
    const runtime = useLoadedRuntime(dependencies);
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    if (!runtime || !(areFontsLoaded || fontError)) {
        return (
            <ActivityIndicator aria-label="Loading" color={colors.primary} style={StyleSheet.absoluteFill} />
        );
    }
    return (
        <DependenciesContext value={dependencies}>
            <RuntimeContext value={runtime}>
                <SnackbarProvider>
                    <RootNavigator />
                </SnackbarProvider>
            </RuntimeContext>
        </DependenciesContext>
    );
}
