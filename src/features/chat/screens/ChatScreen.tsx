import { useNavigation } from "@react-navigation/native";
import Bookmark from "lucide-react-native/icons/bookmark";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ReactElement, useState } from "react";
import { useWindowDimensions } from "react-native";

import { DAILY_MESSAGE_LIMIT } from "@dinkhata/domain/limits";

import { Chip } from "../../../components/Chip";
import { IconButton } from "../../../components/IconButton";
import { Notice } from "../../../components/Notice";
import { Screen } from "../../../components/Screen";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useAsyncAction } from "../../../components/useAsyncAction";
import { useRuntime } from "../../../runtime/RuntimeContext";
import { MessageBubble } from "../components/MessageBubble";
import { MessageComposer } from "../components/MessageComposer";
import { MessageThread } from "../components/MessageThread";
import { QuotaNotice } from "../components/QuotaNotice";
import { SuggestedQuestions } from "../components/SuggestedQuestions";
import { UnsentMessage } from "../components/UnsentMessage";
import { useChat } from "../hooks/useChat";
import { enqueueMessage, type MessageError } from "../services/chatActions";

/** With larger text, a labelled button would leave the title no room on a narrow screen. */
const MAX_CHIP_FONT_SCALE = 1.2;

export function ChatScreen(): ReactElement {
    const navigation = useNavigation();
    const runtime = useRuntime();
    const { messages, outbox, quota, remainingCount, isOffline, isSending, sendMessage } = useChat();
    const [draft, setDraft] = useState<{ text: string; error?: MessageError }>({ text: "" });
    const MemoriesButton = useWindowDimensions().fontScale > MAX_CHIP_FONT_SCALE ? IconButton : Chip;
    const canSend = remainingCount > 0 && !isSending;
    const hasThread = messages.length + outbox.length > 0;
    const activeMessage = isSending ? outbox.find(({ status }) => status === "sending") : undefined;

    const [submitText] = useAsyncAction(async (text: string) => {
        if (!canSend) return;
        const result = await enqueueMessage(runtime, text);
        if (result.error) return setDraft({ text, error: result.error });
        setDraft((current) => (current.text === text ? { text: "" } : current));
        sendMessage(result.message);
    });

    return (
        <Screen
            title="Chat"
            subtitle={`${remainingCount} of ${DAILY_MESSAGE_LIMIT} left today`}
            hasBackButton
            headerAction={
                <MemoriesButton
                    icon={Bookmark}
                    label="Memories"
                    onPress={() => navigation.navigate("Memories")}
                />
            }
            hasOwnScrolling={hasThread}
            hasFooterDivider
            footer={
                <>
                    {remainingCount === 0 && quota && <QuotaNotice resetsAt={quota.resetsAt} />}
                    {remainingCount > 0 && isOffline && (
                        <Notice tone="attention" icon={WifiOff}>
                            {"You're offline. Chat needs internet."}
                        </Notice>
                    )}
                    <MessageComposer
                        text={draft.text}
                        error={draft.error}
                        isDisabled={remainingCount === 0}
                        canSend={canSend}
                        onChangeText={(text) => setDraft({ text })}
                        onSubmit={() => submitText(draft.text)}
                    />
                </>
            }
        >
            {hasThread ? (
                <MessageThread messages={messages}>
                    {outbox
                        .filter((message) => message !== activeMessage)
                        .map((message) => (
                            <UnsentMessage
                                key={message.id}
                                message={message}
                                canRetry={canSend}
                                onRetry={() => sendMessage(message)}
                            />
                        ))}
                    {activeMessage && (
                        <>
                            <MessageBubble author="user" text={activeMessage.text} />
                            <MessageBubble author="assistant" text="Checking…" isBusy />
                        </>
                    )}
                </MessageThread>
            ) : (
                <SuggestedQuestions onSelect={submitText} />
            )}
            <UnsavedChangesGuard hasChanges={draft.text.trim() !== ""} isSaved={false} />
        </Screen>
    );
}
