export interface TokenStorage {
  readToken: () => Promise<string | undefined>;
  writeToken: (token: string) => Promise<void>;
  removeToken: () => Promise<void>;
}
