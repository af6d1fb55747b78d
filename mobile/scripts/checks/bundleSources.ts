/** Metro lists sources relative to the workspace root, with a leading slash. */
const ENTRY_SOURCE = '/mobile/index.js';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|test|backend|ml|mobile\/scripts)\/|^\/(core|mobile)\/src\/(.+\/)?__tests__\//;

/** Throws if the entry point is absent, because the paths then have an unexpected format. */
export function findForbiddenSources(sources: string[]): string[] {
  if (!sources.includes(ENTRY_SOURCE)) throw new Error(`The source map lacks ${ENTRY_SOURCE}`);
  return sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
}
