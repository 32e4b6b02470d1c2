export const METRO_PORT = 8081;
export const SERVER_PORT = 3000;
