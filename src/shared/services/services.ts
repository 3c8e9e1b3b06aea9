/** Everything that depends on the device. An entry point builds it and passes it to `App`. */
export type Services = {
  /** Origin of the Murmo server, without a trailing slash. */
  serverUrl: string;
};
