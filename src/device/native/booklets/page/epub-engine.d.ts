declare module '@epubjs-react-native/core/lib/commonjs/*' {
  const script: string;
  export default script;
}
