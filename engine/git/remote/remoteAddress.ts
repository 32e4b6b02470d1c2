import { AppError } from '../../errors/AppError';

export const DEFAULT_BRANCH = 'main';

const SSH_ADDRESS = /^(?:ssh:\/\/[\w.-]+@([\w.-]+)(?::\d+)?\/|[\w.-]+@([\w.-]+):\/?)(.+)$/i;
const WEB_ADDRESS =
  /^(?:(https?):\/\/)?(?:([^@/]*)@)?([a-z\d.-]+)(:\d{1,5})?(\/[\w.~%+@/-]+)(?:[?#]\S*)?$/i;
/** The part that GitHub and GitLab add when the address is copied from a page of the repository. */
const PAGE_SUFFIX = /^(\/[^/]+\/.+?)\/(?:-\/|tree\/|blob\/).*$/;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

/**
 * Returns the HTTPS form of an address as people paste it: without a scheme, in SSH form, or
 * copied from a web page. Throws `git.urlInvalid`, `git.urlInsecure` or `git.urlHasPassword`.
 */
export function normalizeRemoteUrl(input: string): string {
  const address = input
    .trim()
    .replace(/^git clone\s+/, '')
    .replace(SSH_ADDRESS, '$1$2/$3');
  const match = WEB_ADDRESS.exec(address);
  if (!match) throw new AppError('git.urlInvalid');
  const [, givenScheme = 'https', userInfo = '', givenHost, port = '', path] = match;
  const scheme = givenScheme.toLowerCase();
  const host = givenHost.toLowerCase();
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  if (userInfo.includes(':')) throw new AppError('git.urlHasPassword');
  if (!host.includes('.') && !isLoopback) throw new AppError('git.urlInvalid');
  if (scheme === 'http' && !isLoopback) throw new AppError('git.urlInsecure');
  return `${scheme}://${host}${port}${path.replace(PAGE_SUFFIX, '$1').replace(/\/+$/, '')}`;
}

/** Returns the scheme, host and port of a normalized `url`. A token belongs to one origin. */
export function getOrigin(url: string): string {
  return url.split('/').slice(0, 3).join('/');
}

export function getHost(url: string): string {
  return url.split('/')[2];
}

/** Returns the trimmed name, or throws `git.branchInvalid`. Follows `git check-ref-format`. */
export function normalizeBranchName(input: string): string {
  const branch = input.trim();
  const hasInvalidSegment = branch.split('/').some((segment) => /^$|^\.|\.lock$/.test(segment));
  if (hasInvalidSegment || /[\s\p{Cc}~^:?*[\\]|\.\.|@\{|^-|\.$|^(@|HEAD)$/u.test(branch)) {
    throw new AppError('git.branchInvalid');
  }
  return branch;
}
