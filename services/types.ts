export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

export interface Database {
  /** Opens the connection. Does nothing when it is already open. */
  open(): Promise<void>;
  /** Runs one statement and returns its rows. */
  execute<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs a non-empty list of statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Each channel plays one source at a time; different channels overlap. */
export type AudioChannel = 'music' | 'speech' | 'feedback' | 'effect';

export type AudioSource = {clipId: string} | {filePath: string};

/**
 * The iOS container path changes on app update, so every filePath is relative
 * to the recordings directory.
 */
export interface AudioService {
  /**
   * Replaces what the channel is playing. Resolves when playback ends, is
   * stopped or is replaced. Rejects when the source cannot be played.
   */
  play(source: AudioSource, channel: AudioChannel): Promise<void>;
  stopPlayback(channel: AudioChannel): Promise<void>;
  /** Starts recording to a new file and resolves with its unique filePath. */
  record(): Promise<string>;
  /** Ends the recording. Rejects when it was too short to encode. */
  stop(): Promise<void>;
  exists(filePath: string): Promise<boolean>;
  /** Returns the filePath of every file in the recordings directory. */
  listFiles(): Promise<string[]>;
  /** Deletes a recording file. Does nothing when the file is missing. */
  delete(filePath: string): Promise<void>;
}

export interface MicrophonePermission {
  /** Shows the system dialog if needed, and resolves with true when granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface AppServices {
  database: Database;
  keyValueStore: KeyValueStore;
  audio: AudioService;
  microphonePermission: MicrophonePermission;
}
