/** What the app's services need from the device that they run on. */
export type Device = {
  openStore: (name: string) => KeyValueStore;
  openMediaFolder: (name: string) => MediaFolder;
  secrets: SecretStore;
  sha256Hex: (text: string) => Promise<string>;
  randomBytes: (count: number) => Uint8Array;
  moment: () => Moment;
  /** Whether the device is on a network, which says nothing of the server. */
  isConnected: () => Promise<boolean>;
};

/** `wall` follows the user's clock. `steady` never goes back, but stops while the device sleeps. */
export type Moment = { wall: number; steady: number };

export type KeyValueStore = {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** All or nothing. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
};

export type SecretStore = {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
};

export type Bytes = Uint8Array<ArrayBuffer>;
export type MediaFile = { key: string; size: number; savedAt: number };

export type MediaFolder = {
  /** The file appears whole or not at all. */
  write(key: string, bytes: Bytes): Promise<void>;
  read(key: string): Promise<Bytes | null>;
  /** An address that image views can show, or null if the file is not here. */
  uri(key: string): Promise<string | null>;
  list(keyPrefix?: string): Promise<MediaFile[]>;
  remove(keys: string[]): Promise<void>;
};
