import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** expo-notifications always adds the push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
    withEntitlementsPlist(config, (entitlementsConfig) => {
        delete entitlementsConfig.modResults["aps-environment"];
        return entitlementsConfig;
    });

export default withoutPushEntitlement;
