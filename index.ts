import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { createDeviceDependencies } from "./src/adapters/createDeviceDependencies";

const dependencies = createDeviceDependencies();

registerRootComponent(() => createElement(App, { dependencies }));
