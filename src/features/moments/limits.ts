export const MAX_CLIP_SECONDS = 30;
export const MIN_CLIP_SECONDS = 1;
export const MAX_CAPTION_LENGTH = 120;
