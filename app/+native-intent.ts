/** Android delivers Google's sign-in redirect as a deep link. It is not a route, so it is ignored. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.includes(':/oauthredirect') ? null : path;
}
