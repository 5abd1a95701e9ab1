// The native modules of @react-native-community/datetimepicker. Import this file before that library.
import { NativeModules } from "react-native";

export const dateDialog = { open: jest.fn() };
export const timeDialog = { open: jest.fn() };

Object.assign(NativeModules, {
    RNCDatePicker: dateDialog,
    RNCTimePicker: timeDialog,
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
});
