const MEGABYTE = 1024 * 1024;

/** Size limits, enforced on the device before finalising and again on the server. */
export const LIMITS = {
  roomsPerSurvey: 60,
  readingsPerSurvey: 500,
  photosPerSurvey: 500,
  photoBytes: 20 * MEGABYTE,
  surveyBytes: 2 * MEGABYTE,
  pushBytes: 5 * MEGABYTE,
  importBytes: 50 * MEGABYTE,
  importRows: 250_000,
  xlsxExportRows: 5000,
  noteLength: 4000,
  nameLength: 120,
  addressLength: 300,
} as const;

export const MIN_PASSWORD_LENGTH = 10;

/** Below this much free space, the app warns before a photo is captured. */
export const LOW_FREE_SPACE_BYTES = 200 * MEGABYTE;
