import type { ReactNode } from "react";

export function VoiceAddButton(_props: { onTypeInstead: () => void }): null {
    return null;
}

export function VoiceAddProvider({ children }: { children: ReactNode }): ReactNode {
    return children;
}
