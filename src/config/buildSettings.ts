export interface BuildSettings {
  apiBaseUrl: string;
  bugsnagApiKey: string | null;
  hasGoogleMapsKey: boolean;
}

/** Parses the variables that the native build compiled in from debug.env or release.env. */
export function parseBuildSettings(variables: Record<string, string | undefined>): BuildSettings {
  const {API_BASE_URL = '', BUGSNAG_API_KEY, GOOGLE_MAPS_API_KEY} = variables;
  if (!/^https?:\/\/\S+$/.test(API_BASE_URL)) {
    throw new Error(`API_BASE_URL must be an http or https URL, received "${API_BASE_URL}"`);
  }
  return {
    apiBaseUrl: API_BASE_URL.replace(/\/+$/, ''),
    bugsnagApiKey: BUGSNAG_API_KEY || null,
    hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY),
  };
}
