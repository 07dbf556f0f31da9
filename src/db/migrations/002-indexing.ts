export const createIndexingTables = ``;
