declare module '*.wav' {
  /** The id that Metro assigns to the bundled asset. */
  const assetId: number;
  export default assetId;
}
