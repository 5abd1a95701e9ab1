import { join } from "node:path";

import {
    AndroidConfig,
    type ConfigPlugin,
    withAndroidManifest,
    withDangerousMod,
    withPlugins,
    XML,
} from "expo/config-plugins";

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const withRulesResource: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        "android",
        async (modConfig) => {
            const { platformProjectRoot } = modConfig.modRequest;
            const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
            await XML.writeXMLAsync({
                path: join(platformProjectRoot, `app/src/main/res/xml/${RESOURCE_NAME}.xml`),
                xml: { "data-extraction-rules": { "cloud-backup": rules, "device-transfer": rules } },
            });
            return modConfig;
        },
    ]);

const withRulesAttribute: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
        return manifestConfig;
    });

/** From Android 12, `allowBackup="false"` stops cloud backups but not device-to-device transfer. */
const withoutDataExtraction: ConfigPlugin = (config) =>
    withPlugins(config, [withRulesResource, withRulesAttribute]);

export default withoutDataExtraction;
