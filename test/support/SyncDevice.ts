import { randomUUID } from 'node:crypto';

import { RECORD_KINDS, type RecordEdit } from '@sunsill/core';
import { createSession, requestEmailCode } from '@sunsill/mobile/src/api/auth.service';
import { createApiClient } from '@sunsill/mobile/src/api/client';
import { listStoredMedia } from '@sunsill/mobile/src/data/media.repository';
import { readRecords } from '@sunsill/mobile/src/data/records.repository';
import {
  type LocalDataChoice,
  requestSync,
  selectSyncState,
  selectSyncStatus,
  startSession,
} from '@sunsill/mobile/src/features/sync';
import {
  type AppStore,
  commitEdits,
  createAppStore,
  loadAppData,
  selectPlantsByName,
  storeMedia,
} from '@sunsill/mobile/src/store';
import axios, { AxiosError, type AxiosResponse } from 'axios';

import { createSolidImage } from './photoRequests';
import type { TestServer } from './testServer';
import { createTestServices } from './testServices';

type Server = Pick<TestServer, 'url' | 'mailbox'>;
type RequestHandler = (sendRequest: () => Promise<AxiosResponse>) => Promise<AxiosResponse>;

export async function dropRequest(): Promise<never> {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export const dropResponse: RequestHandler = sendRequest => sendRequest().then(dropRequest);

/** The app's store, SQLite database, media files and sync engine, connected to a real server. */
export class SyncDevice {
  readonly services;
  /** Every axios request so far. */
  readonly requests: { path: string; hasToken: boolean }[] = [];
  store: AppStore;
  private readonly handlersByPath = new Map<string, RequestHandler>();

  private constructor(
    private readonly server: Server,
    serviceOverrides: object,
  ) {
    const apiClient = createApiClient(server.url);
    apiClient.defaults.adapter = config => {
      this.requests.push({ path: config.url, hasToken: config.headers.has('Authorization') });
      const sendRequest = () => axios.getAdapter('http')(config);
      return this.handlersByPath.get(config.url)?.(sendRequest) ?? sendRequest();
    };
    this.services = createTestServices({ apiClient, ...serviceOverrides });
  }

  static async create(server: Server, edits: RecordEdit[] = [], serviceOverrides = {}) {
    const device = new SyncDevice(server, serviceOverrides);
    await device.relaunch();
    await device.commitEdits(edits);
    return device;
  }

  static async createSignedIn(server: Server, email: string, edits: RecordEdit[] = []) {
    const device = await SyncDevice.create(server, edits);
    await device.signIn(email);
    return device;
  }

  get syncState() {
    return selectSyncState(this.store.getState());
  }

  get syncStatus() {
    return selectSyncStatus(this.store.getState());
  }

  get nicknames() {
    return selectPlantsByName(this.store.getState()).map(plant => plant.nickname);
  }

  /** Discards everything in memory and loads a new store from the same database and files. */
  async relaunch() {
    this.store = createAppStore(this.services);
    await this.store.dispatch(loadAppData());
  }

  commitEdits(edits: RecordEdit[]) {
    return this.store.dispatch(commitEdits(edits));
  }

  async createSession(email: string) {
    const { apiClient } = this.services;
    const challengeId = await requestEmailCode(apiClient, email);
    const code = this.server.mailbox.getLatestCode(email);
    return createSession(apiClient, { provider: 'email', challengeId, code });
  }

  /** Signs in with an e-mailed code and waits for the sync that follows. */
  async signIn(email: string, choice?: LocalDataChoice) {
    const result = await this.store.dispatch(startSession(await this.createSession(email), choice));
    await this.waitUntilIdle();
    return result;
  }

  async runSync() {
    await this.store.dispatch(requestSync());
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    while (this.syncState.isRunning) await new Promise(resolve => setTimeout(resolve, 1));
  }

  /** Routes requests for `path` through `handler` until the returned function is called. */
  interceptRequests(path: string, handler: RequestHandler) {
    this.handlersByPath.set(path, handler);
    return () => this.handlersByPath.delete(path);
  }

  interceptNextRequest(path: string, handler: RequestHandler) {
    const removeHandler = this.interceptRequests(path, sendRequest => {
      removeHandler();
      return handler(sendRequest);
    });
  }

  /** Runs `action` after the server has handled the next request and before the app sees the result. */
  runBeforeNextResponse(path: string, action: () => Promise<unknown>) {
    this.interceptNextRequest(path, sendRequest => sendRequest().finally(action));
  }

  /** Stores a small, half-transparent image and returns its file name. */
  async createPhoto(extension: 'jpg' | 'png' = 'jpg') {
    const fileName = `${randomUUID()}.${extension}`;
    const image = createSolidImage(64, 48, '#38602A80');
    const base64 = (await image.toFormat(extension).toBuffer()).toString('base64');
    const temporaryUri = await this.services.fileStore.writeTemporaryFile(fileName, base64);
    await this.store.dispatch(storeMedia(temporaryUri, fileName));
    return fileName;
  }

  async listPhotos() {
    return (await listStoredMedia(this.services.fileStore)).sort();
  }

  /** Reads every record, tombstones included, in a fixed order. */
  async readAllRecords() {
    const { database } = this.services;
    const reads = RECORD_KINDS.map(kind => readRecords(database, kind, 'ORDER BY id'));
    return (await Promise.all(reads)).flat();
  }
}
