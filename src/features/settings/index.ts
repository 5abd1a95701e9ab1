export function SettingsScreen(): null {
    return null;
}

export function PrivacyScreen(): null {
    return null;
}
