import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { useTheme } from "../../../theme/theme";

/** Upper bounds for the advance widths of Manrope Bold, in em. */
const DIGIT_WIDTH_EM = 0.63;
const SEPARATOR_WIDTH_EM = 0.32;
const SYMBOL_WIDTH_EM = 0.7;
const FRACTION_SCALE = 0.56;

function estimateWidthEm(text: string): number {
    return [...text].reduce((width, character) => {
        if (/\d/.test(character)) return width + DIGIT_WIDTH_EM;
        return width + (/[,.\s]/.test(character) ? SEPARATOR_WIDTH_EM : SYMBOL_WIDTH_EM);
    }, 0);
}

interface HeroAmountProps {
    label: string;
    amountText: string;
}

/**
 * Shrinks the amount to fit one line. Where that would take it below the title size, it claims
 * the whole width of a wrapping row.
 */
export function HeroAmount({ label, amountText }: HeroAmountProps): ReactElement {
    const { hero, title } = useTheme().typography;
    const { fontScale } = useWindowDimensions();
    const [availableWidth, setAvailableWidth] = useState(Infinity);
    const [integerText = "", fractionText = ""] = amountText.split(/(?=\.\d+$)/);
    const widthEm =
        (estimateWidthEm(integerText) + estimateWidthEm(fractionText) * FRACTION_SCALE) * fontScale;
    const fontSize = Math.min(hero.fontSize, availableWidth / widthEm);
    return (
        <View
            accessible
            // A screen that is not displayed reports a width of 0.
            onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || availableWidth)}
            style={[styles.container, { flexBasis: widthEm * title.fontSize }]}
        >
            <AppText variant="metadata" color="onHeroSecondary">
                {label}
            </AppText>
            <AppText variant="hero" color="onHero" style={[styles.amount, { fontSize }]}>
                {integerText}
                <AppText
                    variant="hero"
                    color="onHero"
                    style={{ fontFamily: title.fontFamily, fontSize: fontSize * FRACTION_SCALE }}
                >
                    {fractionText}
                </AppText>
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, flexShrink: 1 },
    amount: { fontVariant: ["tabular-nums"] },
});
