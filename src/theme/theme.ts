import { createContext, useContext } from "react";

import { DARK_COLORS, LIGHT_COLORS } from "./colors";
import { FONTS, TYPOGRAPHY } from "./typography";

export const LIGHT_THEME = {
    scheme: "light" as "light" | "dark",
    colors: LIGHT_COLORS,
    fonts: FONTS,
    typography: TYPOGRAPHY,
    spacing: {
        xxs: 2,
        xs: 4,
        s: 8,
        m: 12,
        l: 16,
        xl: 24,
        xxl: 48,
        /** Between a label and its control or icon. */
        label: 6,
        /** The horizontal padding of chips, notices and message bubbles. */
        inset: 14,
        gutter: 20,
    },
    radius: { input: 12, card: 16, sheet: 20, full: 999 },
    size: { touchTarget: 44, control: 50, icon: 20, smallIcon: 16 },
};
export type Theme = typeof LIGHT_THEME;

export const DARK_THEME: Theme = { ...LIGHT_THEME, scheme: "dark", colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
    return useContext(ThemeContext);
}

const styleCaches = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

/** Calls `createStyles` once per colour scheme, however many components use it. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
    const theme = useTheme();
    const cache = styleCaches[theme.scheme];
    if (!cache.has(createStyles)) cache.set(createStyles, createStyles(theme));
    return cache.get(createStyles) as Styles;
}
