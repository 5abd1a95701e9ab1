import type { AppDependencies } from "./appDependencies";
import { createRequiredContext } from "./createRequiredContext";

export const [DependenciesContext, useDependencies] = createRequiredContext<AppDependencies>("Dependencies");
