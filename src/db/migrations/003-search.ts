export const createSearchTables = ``;
