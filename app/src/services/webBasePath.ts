/** The path under which the web app is served, from the app config's `experiments.baseUrl`. */
export const WEB_BASE_PATH = process.env.EXPO_BASE_URL ?? '';
