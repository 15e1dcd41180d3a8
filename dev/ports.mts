export const PREVIEW_PORT = 5173;
export const UNLOCK_SERVER_PORT = 8460;
export const METRO_PORT = 8081;
