export interface Clip {
  id: string;
  targetLufs: number;
  /** The JSON data that `render` depends on. A change renders the clip again. */
  input: unknown;
  /** Writes an unlevelled WAV file. Intermediate files may go beside it. */
  render: (wavPath: string) => Promise<void>;
}
