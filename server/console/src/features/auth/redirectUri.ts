export const CONSOLE_REDIRECT_URI = `${window.location.origin}${import.meta.env.BASE_URL}/sso`;
