import type { FilePicker } from "../../src/dependencies/filePicker";

export const browserFilePicker: FilePicker = {};
