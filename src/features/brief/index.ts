export { BriefSection } from "./components/BriefSection";
export { BriefSettings } from "./components/BriefSettings";
