declare module '*.svg' {
  const asset: { uri: string };
  export default asset;
}
