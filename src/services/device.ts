export interface DeviceService {
  /** An id that survives a reinstall. The server stores only its hash. */
  getUniqueId(): Promise<string>;
}
