export interface StoredToken {
  accountId: string;
  token: string;
}

/** Holds one session token in the system's secure storage, which can outlive an installation. */
export interface TokenStore {
  /** Resolves with null if no token is stored, and rejects if the storage cannot be read. */
  readToken(): Promise<StoredToken | null>;
  writeToken(storedToken: StoredToken): Promise<void>;
  clearToken(): Promise<void>;
}
