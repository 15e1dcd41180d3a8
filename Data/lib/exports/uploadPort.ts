/** The port that the combiner listens on, and that a blank Wi-Fi port means. */
export const DEFAULT_UPLOAD_PORT = 8450;
