/** Without a trailing slash. Xcode and Gradle refuse a release until this is an https address. */
const RELEASE_API_URL = '';

/** The iOS simulator shares the computer's loopback; `npm run android` forwards this port. */
const DEBUG_API_URL = 'http://127.0.0.1:3000';

export const API_URL = __DEV__ ? DEBUG_API_URL : RELEASE_API_URL;
