/** Five megapixels show mould and a meter's display, and still upload over a weak connection. */
export const PHOTO_SIZE_PX = {width: 1944, height: 2592};

export const JPEG_QUALITY = 0.8;
