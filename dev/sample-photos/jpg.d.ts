declare module '*.jpg' {
  const image: { uri: string; width: number; height: number };
  export default image;
}
