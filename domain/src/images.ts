// What the server accepts as a class photo or an avatar.
export const MAX_IMAGE_MEGABYTES = 25;
export const MAX_IMAGE_MEGAPIXELS = 60;
