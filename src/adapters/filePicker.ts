import type { FilePicker } from "../dependencies/filePicker";

export function createFilePicker(): FilePicker {
    return {};
}
