import { type ReactElement, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

interface FormFieldProps {
    label?: string;
    error?: string;
    children: ReactNode;
}

/** Puts a label above a control or card, and an error below it. */
export function FormField({ label, error, children }: FormFieldProps): ReactElement {
    // iOS has no live regions.
    useEffect(() => {
        if (error !== undefined) AccessibilityInfo.announceForAccessibility(error);
    }, [error]);
    return (
        <View style={styles.field}>
            {label !== undefined && (
                <AppText variant="label" color="textSecondary">
                    {label}
                </AppText>
            )}
            {children}
            {error !== undefined && (
                <AppText role="alert" variant="metadataStrong" color="error">
                    {error}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
