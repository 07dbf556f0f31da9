export const createExportTables = ``;
