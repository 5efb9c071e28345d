/** Secure storage for the device's bearer token. */
export interface KeychainService {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}
