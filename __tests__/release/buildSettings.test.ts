import { runExpoCommand } from "./expoCli";
import { readBuildSettings, toBuildNumber } from "../../plugins/buildSettings";

it("fails an Expo command that has no API_URL, and names the variable", async () => {
    const command = runExpoCommand(["config"], { environment: { APP_VARIANT: "", API_URL: "" } });
    await expect(command).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining("API_URL is not set"),
    });
});

it("gives the development variant its own identifier and a local server", async () => {
    const output = await runExpoCommand(["config", "--json"], {
        environment: { APP_VARIANT: "development", API_URL: "" },
    });
    expect(JSON.parse(output)).toMatchObject({
        extra: { apiUrl: "http://localhost:3000", allowsCleartext: true },
        android: { package: "com.dinkhata.app.dev" },
        ios: { infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } } },
    });
});

it("builds the production variant by default", () => {
    expect(readBuildSettings({ API_URL: " https://api.dinkhata.test\n" })).toEqual({
        isDevelopment: false,
        apiSettings: { apiUrl: "https://api.dinkhata.test", allowsCleartext: false },
    });
});

it.each([
    [{ API_URL: "http://api.dinkhata.test" }, "https://"],
    [{ APP_VARIANT: "production", API_URL: "http://localhost:3000" }, "https://"],
    [{ APP_VARIANT: "dev" }, "APP_VARIANT=dev"],
])("rejects the environment %j", (environment, expectedText) => {
    expect(() => readBuildSettings(environment)).toThrow(expectedText);
});

it("derives a build number that rises with the version", () => {
    expect(["1.0.0", "1.0.999", "1.2.3"].map(toBuildNumber)).toEqual([1_000_000, 1_000_999, 1_002_003]);
    expect(() => toBuildNumber("1.0.0-beta.1")).toThrow("version=1.0.0-beta.1");
});
