import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { type Theme, useStyles } from "../theme/theme";

interface ChipRowProps {
    label: string;
    role?: "group" | "radiogroup";
    /** Wraps onto more lines. Otherwise the row scrolls sideways, across the screen's gutters. */
    shouldWrap?: boolean;
    children: ReactNode;
}

export function ChipRow({ label, role = "radiogroup", shouldWrap, children }: ChipRowProps): ReactElement {
    const styles = useStyles(createStyles);
    const row = (
        <View role={role} aria-label={label} style={[styles.row, shouldWrap ? styles.wrapped : styles.inset]}>
            {children}
        </View>
    );
    if (shouldWrap) return row;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            style={styles.scroller}
        >
            {row}
        </ScrollView>
    );
}

const createStyles = ({ spacing }: Theme) =>
    StyleSheet.create({
        row: { flexDirection: "row", gap: spacing.s },
        wrapped: { flexWrap: "wrap" },
        inset: { paddingHorizontal: spacing.gutter },
        scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    });
