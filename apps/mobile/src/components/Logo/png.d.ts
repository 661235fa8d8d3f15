declare module '*.png' {
  /** Metro's asset id. */
  const assetId: number;
  export default assetId;
}
