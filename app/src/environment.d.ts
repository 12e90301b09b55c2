/// <reference types="expo/types" />

declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*.mp3' {
  const asset: number;
  export default asset;
}

declare module 'react-native-web' {
  export function unstable_createElement(tag: string, props: object): import('react').ReactElement;
}
