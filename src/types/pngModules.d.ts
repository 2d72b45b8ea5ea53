declare module '*.png' {
  /** Metro's asset module ID. */
  const assetModuleId: number;
  export default assetModuleId;
}
