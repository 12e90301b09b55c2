/// <reference types="expo/types" />

declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.mp3' {
  const asset: number;
  export default asset;
}
