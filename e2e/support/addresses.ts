export const API_PORT = Number(process.env.E2E_PORT ?? 3900);
export const APP_PORT = API_PORT + 1;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
