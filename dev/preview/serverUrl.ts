const serverPort =
  new URLSearchParams(location.search).get('serverPort') ?? process.env.EXPO_PUBLIC_SERVER_PORT;

export const SERVER_URL = `http://127.0.0.1:${Number(serverPort ?? 3000)}`;
