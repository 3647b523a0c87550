export const registerDatabaseForDevToolsAsync = () => {};
export const unregisterDatabaseForDevToolsAsync = () => {};
