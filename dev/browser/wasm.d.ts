/** Metro treats a WebAssembly file as an asset, and its import is the asset's URL. */
declare module '*.wasm' {
  const url: string;
  export default url;
}
