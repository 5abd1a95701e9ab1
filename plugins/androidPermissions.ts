/** The other permissions in use come from the libraries that need them (docs/phone-release.md). */
export const SMS_PERMISSIONS = ["android.permission.READ_SMS", "android.permission.RECEIVE_SMS"];

/** Gradle removes these from the merged manifest, whichever dependency declares them. */
export const BLOCKED_PERMISSIONS = [
    // No dependency declares it. The entry guards against a later one.
    "android.permission.SEND_SMS",

    // Expo's template and expo-file-system. The system's document picker needs no storage permission.
    "android.permission.SYSTEM_ALERT_WINDOW",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",

    // expo-network, for getIpAddressAsync.
    "android.permission.ACCESS_WIFI_STATE",

    // androidx.biometric, through expo-secure-store.
    "android.permission.USE_BIOMETRIC",
    "android.permission.USE_FINGERPRINT",

    // firebase-messaging and installreferrer, through expo-notifications.
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",

    // ShortcutBadger, through expo-notifications. The app sets no badge count.
    "android.permission.READ_APP_BADGE",
    "com.anddoes.launcher.permission.UPDATE_COUNT",
    "com.htc.launcher.permission.READ_SETTINGS",
    "com.htc.launcher.permission.UPDATE_SHORTCUT",
    "com.huawei.android.launcher.permission.CHANGE_BADGE",
    "com.huawei.android.launcher.permission.READ_SETTINGS",
    "com.huawei.android.launcher.permission.WRITE_SETTINGS",
    "com.majeur.launcher.permission.UPDATE_BADGE",
    "com.oppo.launcher.permission.READ_SETTINGS",
    "com.oppo.launcher.permission.WRITE_SETTINGS",
    "com.sec.android.provider.badge.permission.READ",
    "com.sec.android.provider.badge.permission.WRITE",
    "com.sonyericsson.home.permission.BROADCAST_BADGE",
    "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
    "me.everything.badger.permission.BADGE_COUNT_READ",
    "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
