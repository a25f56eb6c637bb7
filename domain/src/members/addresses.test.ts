import { expect, test } from 'vitest';
import { appInvitationLink, invitationLink, readInvitation, readServerAddress, writeServerAddress } from './addresses';

test.each([
  ['books.example.com', 'https://books.example.com/api'],
  [' HTTPS://Books.Example.com:443/ ', 'https://books.example.com/api'],
  ['YILDIZ.İNSAAT.com', 'https://yildiz.insaat.com/api'],
  ['books.example.com/api/', 'https://books.example.com/api'],
  ['https://example.com/books/api', 'https://example.com/books/api'],
  ['https://books.example.com/staff/1?tab=summary', 'https://books.example.com/api'],
  ['https://books.example.com/join#code=AAAA', 'https://books.example.com/api'],
  ['http://books.example.com', 'http://books.example.com/api'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000/api'],
  ['https://192.168.1.20', 'https://192.168.1.20/api'],
  ['10.example.com', 'https://10.example.com/api'],
])('%j is the server %s, and is written so that it reads back', (typed, url) => {
  expect(readServerAddress(typed)).toBe(url);
  expect(readServerAddress(writeServerAddress(url))).toBe(url);
});

test.each([
  '',
  'my firm',
  'ali@example.com',
  'ftp://example.com',
  'https://',
  'https://books.example.com@other.example',
])('%j is no server', (typed) => expect(readServerAddress(typed)).toBeUndefined());

test('both links carry the server and the code, also inside a message', () => {
  const invitation = { server: 'https://books.example.com:8443/api', code: 'ABCD-2345-EFGH-6789' };
  expect(invitationLink(invitation)).toBe('https://books.example.com:8443/join#code=ABCD-2345-EFGH-6789');
  expect(readInvitation(`Join here: ${invitationLink(invitation)}. Thanks`)).toEqual(invitation);
  expect(readInvitation(appInvitationLink(invitation))).toEqual(invitation);
  for (const text of [invitation.code, 'timesheet://join#code=A', 'timesheet://join#code=A&server=https%3A%2F%2'])
    expect(readInvitation(text)).toBeUndefined();
});
