declare module '*.html' {
  const assetModule: number;

  export default assetModule;
}
