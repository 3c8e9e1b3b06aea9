/** The dev server's origin, which `npm run dev` passes to both dev entries. */
export const DEV_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:8000';
