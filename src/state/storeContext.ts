import type { AppStores } from "./appStores";
import type { CoreDependencies } from "../dependencies/appDependencies";

/** The first parameter of functions that write to the stores. `AppRuntime` satisfies it. */
export interface StoreContext {
    stores: AppStores;
    dependencies: CoreDependencies;
}
