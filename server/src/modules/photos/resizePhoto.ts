const JPEG_QUALITY = 75;
const JPEG_AND_PNG_SIGNATURES = ['ffd8ff', '89504e'];

/** Returns an upright JPEG with no metadata, or null unless `bytes` is a valid JPEG or PNG. */
export async function resizePhoto(bytes: Buffer, maxEdgePx: number): Promise<Buffer | null> {
  // sharp picks its decoder from the content, and a user's bytes must not reach the others.
  if (!JPEG_AND_PNG_SIGNATURES.includes(bytes.toString('hex', 0, 3))) {
    return null;
  }
  // Imported on demand, because libvips holds tens of megabytes once it is loaded.
  const {default: sharp} = await import('sharp');
  sharp.cache(false);
  return sharp(bytes, {autoOrient: true, failOn: 'error'})
    .resize(maxEdgePx, maxEdgePx, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: JPEG_QUALITY})
    .toBuffer()
    .catch(() => null);
}
