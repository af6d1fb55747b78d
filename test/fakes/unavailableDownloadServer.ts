import { startHttpServer } from '../../backend/src/http/httpServer';

/** Answers 404 to everything. Its `environment` keeps an entry point's downloads off the network. */
export async function startUnavailableDownloadServer() {
  const server = await startHttpServer((_request, response) => response.writeHead(404).end(), {
    host: '127.0.0.1',
    port: 0,
  });
  const url = `http://127.0.0.1:${server.port}`;
  return { ...server, environment: { MODEL_MIRROR_URL: url, COMMONS_API_URL: url } };
}
