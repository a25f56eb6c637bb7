// A server's address as people type it, and the links that carry an invitation.

const appScheme = 'timesheet://';

const addressParts =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(:\d{1,5})?(\/[^\s?#]*)?([?#]\S*)?$/i;
const officeHost = /^(localhost|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}|.+\.local)$/;

/** The API's URL, from a host name or the URL of any page. Only an office network's address is taken for plain HTTP. */
export function readServerAddress(typed: string): string | undefined {
  const [, scheme, name, port = '', path = ''] = addressParts.exec(typed.trim().replace(/[İı]/g, 'i')) ?? [];
  if (!name) return undefined;
  const host = name.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (officeHost.test(host) ? 'http' : 'https');
  const isUsualPort = port === (protocol === 'https' ? ':443' : ':80');
  return `${protocol}://${host}${isUsualPort ? '' : port}${/^.*\/api(?=\/|$)/.exec(path)?.[0] ?? '/api'}`;
}

export const isInOffice = (apiUrl: string): boolean => officeHost.test(addressParts.exec(apiUrl)?.[2] ?? '');

/** The shortest text that `readServerAddress` reads back as this URL. */
export const writeServerAddress = (apiUrl: string): string =>
  [apiUrl.replace(/^https?:\/\/|\/api$/g, ''), apiUrl.replace(/\/api$/, '')].find(
    (text) => readServerAddress(text) === apiUrl,
  ) ?? apiUrl;

export interface Invitation {
  /** The API's URL. */
  server: string;
  code: string;
  /** The code sets a forgotten password. */
  isForPassword?: boolean;
}

const passwordMark = '&for=password';

/** The code stands after `#`, which a browser never sends, so it reaches no server's or proxy's log. */
export const invitationLink = ({ server, code, isForPassword }: Invitation): string =>
  `${server.replace(/\/api$/, '')}/join#code=${code}${isForPassword ? passwordMark : ''}`;

/** The same invitation for the phone app, which cannot claim the links of every firm's server. */
export const appInvitationLink = ({ server, code, isForPassword }: Invitation): string =>
  `${appScheme}join#code=${code}&server=${encodeURIComponent(server)}${isForPassword ? passwordMark : ''}`;

/** Finds either link, also in the message that it came in. */
export function readInvitation(text: string): Invitation | undefined {
  const [, site, code, named, mark] =
    /(?:(https?:\/\/\S{1,300})\/|timesheet:\/\/\/?)join\/?#code=([\w-]+)(?:&server=([^\s&]+))?(&for=password)?/i.exec(
      text,
    ) ?? [];
  const server = readServerAddress(site ? `${site}/api` : unescapeAscii(named ?? ''));
  return code && server ? { server, code, ...(mark && { isForPassword: true }) } : undefined;
}

// `decodeURIComponent` throws on a link that has been cut short.
const unescapeAscii = (text: string): string => text.replace(/%[0-7][\da-f]/gi, decodeURIComponent);
