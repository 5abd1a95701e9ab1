export { CsvImportScreen } from "./screens/CsvImportScreen";
