import type {CameraSession, CameraSettings} from '../camera';

export type LiveState =
  'idle' | 'connecting' | 'live' | 'reconnecting' | 'ended';

export type LiveQuality = 'good' | 'weak' | 'lost';

export type CameraControls = Pick<CameraSettings, 'facing' | 'isMuted'>;

/** How long without delivered video before each state. The server applies the same limits. */
export const RECONNECTING_TIMEOUT_MS = 30_000;
export const ENDED_TIMEOUT_MS = 120_000;

type Subscribe<Value> = (listener: (value: Value) => void) => () => void;

/** Broadcasts one round. Screens know nothing of the transport behind it. */
export interface LiveService {
  /** Rejects, and returns to `idle`, if the server refuses or cannot be reached. */
  start(): Promise<void>;
  /** Ends the broadcast at once, and resolves when its last video is delivered or given up. */
  stop(): Promise<void>;
  /** Flips or mutes the camera, before or during a broadcast. */
  setCameraControls(controls: CameraControls): Promise<void>;
  onState: Subscribe<LiveState>;
  onQuality: Subscribe<LiveQuality>;
  /** Subscribes to the number of people who are playing the stream. */
  viewerCount: Subscribe<number>;
}

export interface LiveSegment {
  /** Counts up from 0 within a session. */
  sequence: number;
  uri: string;
  /** Epoch time on the device's clock. */
  startedAtMs: number;
  durationMs: number;
  resolution: CameraSettings['resolution'];
}

export type SegmentReceipt =
  | {status: 'accepted'; viewerCount: number}
  /** The file is unreadable or too large, so sending it again cannot succeed. */
  | {status: 'rejected'}
  | {status: 'sessionEnded'};

/** One session on the server. */
export interface LiveConnection {
  /** Rejects if the segment was not delivered. Sending a segment twice has no second effect. */
  uploadSegment(
    segment: LiveSegment,
    signal: AbortSignal,
  ): Promise<SegmentReceipt>;
  close(): Promise<void>;
}

export interface LiveUploader {
  connect(): Promise<LiveConnection>;
  deleteFile(uri: string): Promise<void>;
}

export type LiveServiceFactory = (
  camera: CameraSession,
  uploader: LiveUploader,
) => LiveService;
