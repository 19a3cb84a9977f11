/** Inlined at build time by react-native-dotenv; babel.config.js lists the permitted names. */
declare module '@env' {
  export const DEFAULT_SERVER_URL: string | undefined;
}
