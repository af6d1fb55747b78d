/** A rejection handler that turns a missing file or directory into `null`. */
export function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') throw error;
  return null;
}
