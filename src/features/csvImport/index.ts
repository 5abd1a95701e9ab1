export function CsvImportScreen(): null {
    return null;
}
