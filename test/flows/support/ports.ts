/** The flows use FLOW_PORT for the app and the next port for the server. */
export const APP_PORT = Number(process.env.FLOW_PORT ?? 8190);
export const SERVER_PORT = APP_PORT + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
