import { type ReactElement, useImperativeHandle } from "react";

import { MicButton } from "./MicButton";
import { useVoiceAdd } from "../hooks/VoiceAddContext";

export function VoiceAddButton({ onTypeInstead }: { onTypeInstead: () => void }): ReactElement {
    const { typeInsteadRef } = useVoiceAdd();
    useImperativeHandle(typeInsteadRef, () => onTypeInstead, [onTypeInstead]);
    return <MicButton />;
}
