import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { type Theme, useStyles } from "../theme/theme";

/** The header does not scroll, so larger text would leave a small screen no room for content. */
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
    title: string;
    subtitle?: string;
    hasBackButton?: boolean;
    headerAction?: ReactNode;
}

export function ScreenHeader({
    title,
    subtitle,
    hasBackButton,
    headerAction,
}: ScreenHeaderProps): ReactElement {
    const navigation = useNavigation();
    const styles = useStyles(createStyles);
    return (
        <View style={styles.header}>
            {hasBackButton && (
                <IconButton
                    icon={ArrowLeft}
                    label="Back"
                    onPress={() => navigation.goBack()}
                    style={styles.back}
                />
            )}
            <View style={styles.titles}>
                <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {title}
                </AppText>
                {subtitle !== undefined && (
                    <AppText variant="metadata" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                        {subtitle}
                    </AppText>
                )}
            </View>
            {headerAction}
        </View>
    );
}

const createStyles = ({ spacing, size }: Theme) =>
    StyleSheet.create({
        header: {
            flexDirection: "row",
            alignItems: "center",
            paddingHorizontal: spacing.gutter,
            paddingTop: spacing.m,
            paddingBottom: spacing.s,
        },
        back: { marginLeft: -spacing.m },
        titles: { flex: 1, minHeight: size.touchTarget, justifyContent: "center" },
    });
