import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;

export function createApiClient(baseUrl: string): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
