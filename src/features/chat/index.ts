export function ChatScreen(): null {
    return null;
}

export function MemoriesScreen(): null {
    return null;
}
