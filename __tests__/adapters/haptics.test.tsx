import { notificationAsync } from "expo-haptics";

import { playHaptic } from "../../src/adapters/haptics";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));

it.each(["success", "warning"] as const)("plays the %s pattern and handles a rejection", (kind) => {
    const rejection = Promise.reject(new Error("ERR_UNAVAILABLE"));
    const catchRejection = jest.spyOn(rejection, "catch");
    jest.mocked(notificationAsync).mockReturnValue(rejection);
    playHaptic(kind);

    expect(notificationAsync).toHaveBeenLastCalledWith(kind);
    expect(catchRejection).toHaveBeenCalledTimes(1);
});
