/** Changes once per beat. */
export interface Playhead {
  sectionId: string | null;
  cardId: string | null;
  /** Zero-based beat within the card. */
  beatIndex: number;
  /** Time from the start of the song to the start of the beat. */
  positionMs: number;
}

export interface PlaybackState extends Playhead {
  /** Describes the song transport, so it is `stopped` while Jam's clock runs. */
  status: 'stopped' | 'preparing' | 'playing';
  /** The mixed fraction, 0-1, once `preparing` has lasted 200 ms. */
  renderProgress: number | null;
  songId: string | null;
  isJamClockRunning: boolean;
  /** The `previewId` of the audition that is being mixed or played. */
  activePreviewId: string | null;
}

export type PlaybackStateListener = (changes: Partial<PlaybackState>) => void;

export const STOPPED_TRANSPORT_STATE: Omit<PlaybackState, 'activePreviewId'> = {
  status: 'stopped',
  renderProgress: null,
  songId: null,
  sectionId: null,
  cardId: null,
  beatIndex: 0,
  positionMs: 0,
  isJamClockRunning: false,
};
