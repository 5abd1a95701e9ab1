import { Manrope_300Light } from "@expo-google-fonts/manrope/300Light";
import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_600SemiBold } from "@expo-google-fonts/manrope/600SemiBold";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = { Manrope_300Light, Manrope_400Regular, Manrope_600SemiBold, Manrope_700Bold };

/** One family per weight, because Android does not apply `fontWeight` to fonts loaded at run time. */
export const FONTS = {
    light: "Manrope_300Light",
    regular: "Manrope_400Regular",
    semibold: "Manrope_600SemiBold",
    bold: "Manrope_700Bold",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TYPOGRAPHY = {
    hero: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 46, letterSpacing: -0.5 },
    heroInput: { fontFamily: FONTS.light, fontSize: 36 },
    title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 30 },
    sheetTitle: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 26 },
    section: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
    input: { fontFamily: FONTS.regular, fontSize: 15 },
    body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21 },
    bodyStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 21 },
    metadata: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18 },
    metadataStrong: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 18 },
    label: {
        fontFamily: FONTS.semibold,
        fontSize: 11,
        lineHeight: 16,
        letterSpacing: 0.7,
        textTransform: "uppercase",
    },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** Headings stop growing with the system text size just above the size that body text reaches at 200%. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
    hero: 1,
    heroInput: 1,
    title: 1.4,
    sheetTitle: 1.6,
};
