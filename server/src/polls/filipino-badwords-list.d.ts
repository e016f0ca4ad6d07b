declare module 'filipino-badwords-list' {
  const list: { array: string[] };
  export default list;
}
