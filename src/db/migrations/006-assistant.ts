export const createAssistantTables = ``;
