import {
    AndroidConfig,
    type ConfigPlugin,
    type Mod,
    withAndroidColors,
    withAndroidColorsNight,
    withAndroidStyles,
    withPlugins,
} from "expo/config-plugins";

import { DARK_COLORS, LIGHT_COLORS } from "../src/theme/colors";

type ResourceMod = Mod<AndroidConfig.Resources.ResourceXML>;

const COLOR_NAME = "colorAccent";

function createColorMod(value: string): ResourceMod {
    return (config) => {
        AndroidConfig.Colors.assignColorValue(config.modResults, { name: COLOR_NAME, value });
        return config;
    };
}

const assignThemeAttribute: ResourceMod = (config) => {
    AndroidConfig.Styles.assignStylesValue(config.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: COLOR_NAME,
        value: `@color/${COLOR_NAME}`,
    });
    return config;
};

/** Android draws its pickers, text cursor and selection handles in this colour, which is teal by default. */
const withAccentColor: ConfigPlugin = (config) =>
    withPlugins(config, [
        [withAndroidColors, createColorMod(LIGHT_COLORS.primary)],
        [withAndroidColorsNight, createColorMod(DARK_COLORS.primary)],
        [withAndroidStyles, assignThemeAttribute],
    ]);

export default withAccentColor;
