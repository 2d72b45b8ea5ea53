/** The `packages` field of package-lock.json, keyed by directory. The project's key is ''. */
type LockEntries = Record<string, { dependencies?: Record<string, string> }>;

export interface RuntimePackage {
  name: string;
  /** Relative to the project root. */
  directory: string;
}

/** Production dependencies of Expo and React Native that run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config|env|fingerprint|image-utils|local-build-cache|metro|plist|schema-utils)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^babel-/,
  /^(commander|comment-json|expo-modules-autolinking|hermes-compiler|lightningcss)$/,
  /^(metro-source-map|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

/** Node's module resolution, applied to the keys of package-lock.json. */
function resolveDirectory(
  lockEntries: LockEntries,
  name: string,
  dependentDirectory: string,
): string {
  const nestedDirectory = `${dependentDirectory}/node_modules/${name}`;
  if (nestedDirectory in lockEntries) return nestedDirectory;
  const parentEndIndex = dependentDirectory.lastIndexOf('/node_modules/');
  return parentEndIndex === -1
    ? `node_modules/${name}`
    : resolveDirectory(lockEntries, name, dependentDirectory.slice(0, parentEndIndex));
}

/** The production dependencies and their transitive dependencies, sorted by name. */
export function listRuntimePackages(lockEntries: LockEntries): RuntimePackage[] {
  const packagesByDirectory = new Map<string, RuntimePackage>();

  function addDependencies(dependentDirectory: string): void {
    for (const name of Object.keys(lockEntries[dependentDirectory].dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const directory = resolveDirectory(lockEntries, name, dependentDirectory);
      if (packagesByDirectory.has(directory)) continue;
      packagesByDirectory.set(directory, { name, directory });
      addDependencies(directory);
    }
  }

  addDependencies('');
  return [...packagesByDirectory.values()].sort((left, right) =>
    left.name.localeCompare(right.name, 'en'),
  );
}
