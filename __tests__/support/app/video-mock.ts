// Replaces expo-video, which throws at import without its native module.

const idlePlayer = { status: 'idle', addListener: () => ({ remove: () => undefined }) };

export const useVideoPlayer = () => idlePlayer;
export const VideoView = () => null;
