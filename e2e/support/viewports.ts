export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
