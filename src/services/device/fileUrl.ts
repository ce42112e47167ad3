const SCHEME = 'file://';

export const isFileUrl = (uri: string) => uri.startsWith(SCHEME);

export const toFileUrl = (path: string) =>
  SCHEME + path.split('/').map(encodeURIComponent).join('/');

export const fromFileUrl = (url: string) =>
  decodeURIComponent(url.slice(SCHEME.length));
