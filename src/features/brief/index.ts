export function BriefSection(_props: { scanInbox: () => Promise<void> }): null {
    return null;
}

export function BriefSettings(): null {
    return null;
}
