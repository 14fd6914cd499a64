/** Constant, because the platforms' defaults reveal the system version and the user's languages. */
export const REQUEST_HEADERS = { 'User-Agent': 'Leeway', 'Accept-Language': 'en' };
