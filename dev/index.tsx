import { registerRootComponent } from "expo";
import { createRoot } from "react-dom/client";

import { App } from "../App";
import { ControlPanel } from "./controlPanel/ControlPanel";
import { controlsStore, sendServerControls } from "./controls";
import { createDevDependencies } from "./createDevDependencies";
import { devApi } from "./devApi";
import "./controlPanel/layout.css";

window.dinkhataDev = devApi;
const dependencies = createDevDependencies(controlsStore.getState().platform);
// A restarted server has lost the controls that this browser has stored.
sendServerControls(controlsStore.getState()).catch(console.warn);

registerRootComponent(() => <App dependencies={dependencies} />);
createRoot(document.getElementById("control-panel") as HTMLElement).render(<ControlPanel />);
