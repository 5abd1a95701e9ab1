interface PickedFile {
    name: string;
    /** Null when the file exceeds `maxByteCount`, in which case it is not read. */
    text: string | null;
}

export interface FilePicker {
    /** Resolves to null when the user cancels. Rejects when the file cannot be read as text. */
    pickTextFile(maxByteCount: number): Promise<PickedFile | null>;
}
