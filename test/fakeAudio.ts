export const CLIP_DURATION_MS = 200;
export const MUSIC_DURATION_MS = 30_000;

/** An in-memory AudioService whose playback ends on Jest's fake timers. */
export function createFakeAudio() {
  const playbackByChannel = new Map();
  let fileCount = 0;

  function endPlayback(channel) {
    const playback = playbackByChannel.get(channel);
    if (playback) {
      playbackByChannel.delete(channel);
      clearTimeout(playback.timer);
      playback.resolve();
    }
  }

  const audio = {
    /** The filePath of every recording file. Delete one to make it missing. */
    files: new Set(),
    /** Every play call as {source, channel}, including calls that reject. */
    played: [],
    isRecording: false,
    failPlayback: false,
    /** When true, playback never sends its end event. */
    hangPlayback: false,
    failRecord: false,
    /** When true, stop rejects, as Android does for a very short recording. */
    failStop: false,

    /** Returns the clip ids played on channel; by default, on all but music. */
    getPlayedClipIds(channel) {
      return audio.played
        .filter(entry =>
          channel ? entry.channel === channel : entry.channel !== 'music',
        )
        .flatMap(entry => entry.source.clipId ?? []);
    },
    getPlayedFilePaths() {
      return audio.played.flatMap(entry => entry.source.filePath ?? []);
    },
    /** Returns the source that channel is playing now, or null. */
    getCurrentSource(channel) {
      return playbackByChannel.get(channel)?.source ?? null;
    },
    getActiveChannels() {
      return [...playbackByChannel.keys()];
    },
    clearPlayed() {
      audio.played.length = 0;
    },

    async play(source, channel) {
      endPlayback(channel);
      audio.played.push({source, channel});
      const isMissing = source.filePath && !audio.files.has(source.filePath);
      if (audio.failPlayback || isMissing) {
        throw new Error(`Cannot play source ${JSON.stringify(source)}`);
      }
      const durationMs =
        channel === 'music' ? MUSIC_DURATION_MS : CLIP_DURATION_MS;
      await new Promise(resolve => {
        const timer = audio.hangPlayback
          ? undefined
          : setTimeout(() => endPlayback(channel), durationMs);
        playbackByChannel.set(channel, {source, timer, resolve});
      });
    },
    async stopPlayback(channel) {
      endPlayback(channel);
    },
    async record() {
      if (audio.failRecord || audio.isRecording) {
        throw new Error('The recorder is unavailable');
      }
      audio.isRecording = true;
      fileCount += 1;
      const filePath = `recording-${fileCount}.m4a`;
      audio.files.add(filePath);
      return filePath;
    },
    async stop() {
      audio.isRecording = false;
      if (audio.failStop) {
        throw new Error('The recording is too short to encode');
      }
    },
    async exists(filePath) {
      return audio.files.has(filePath);
    },
    async listFiles() {
      return [...audio.files];
    },
    async delete(filePath) {
      audio.files.delete(filePath);
    },
  };
  return audio;
}
