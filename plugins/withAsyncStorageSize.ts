import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

import { MAX_ACCOUNT_RECORD_COUNT } from "@dinkhata/domain/limits";

/** Above the largest stored row, with room for SQLite's page overhead and for values that are not rows. */
const BYTES_PER_RECORD = 2048;
const DATABASE_SIZE_MB = Math.ceil((MAX_ACCOUNT_RECORD_COUNT * BYTES_PER_RECORD) / 2 ** 20);

/** Raises AsyncStorage's limit of 6 MB on Android. The value is a maximum; no space is reserved. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
    withGradleProperties(config, (gradleConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            "AsyncStorage_db_size_in_MB",
            String(DATABASE_SIZE_MB),
        );
        return gradleConfig;
    });

export default withAsyncStorageSize;
