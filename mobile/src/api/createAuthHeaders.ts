/** Each request opts in: the client has no default token, so `/identify` and `/cutout` get none. */
export function createAuthHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
