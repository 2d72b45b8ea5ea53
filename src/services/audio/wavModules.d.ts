declare module '*.wav' {
  /** Metro's asset module ID. */
  const assetModuleId: number;
  export default assetModuleId;
}
