declare module '*.pdf' {
  /** Metro's ID of the bundled file. */
  const moduleId: number;
  export default moduleId;
}
