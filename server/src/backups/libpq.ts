// `pg` and PostgreSQL's own programs read a URL differently, and trust different authorities. So pg_dump never sees
// the URL: it is told how `pg` has just connected.
import { X509Certificate } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { checkServerIdentity, TLSSocket, type ConnectionOptions, type DetailedPeerCertificate } from 'node:tls';
import pg from 'pg';

type Variables = Record<string, string | undefined>;

/** Node completes the chain from what it trusts, and a root is its own issuer. */
function chainOf(certificate: DetailedPeerCertificate): string {
  const { raw, issuerCertificate: issuer } = certificate;
  return new X509Certificate(raw).toString() + (issuer && issuer !== certificate ? chainOf(issuer) : '');
}

async function tlsVariables({ connection: { stream }, host, ssl }: pg.Client, folder: string): Promise<Variables> {
  if (!(stream instanceof TLSSocket)) return { PGSSLMODE: 'disable' };
  // A file that is named and missing keeps libpq from looking in the home folder.
  const saved = async (name: string, text: unknown): Promise<string> => {
    if (text) await writeFile(join(folder, name), String(text), { mode: 0o600 });
    return join(folder, name);
  };
  const peer = stream.getPeerCertificate(true);
  const { cert, key } = ssl as unknown as ConnectionOptions;
  const verifying = checkServerIdentity(host, peer) ? 'verify-ca' : 'verify-full';
  return {
    PGSSLMODE: stream.authorized ? verifying : 'require',
    PGSSLROOTCERT: await saved('root.crt', stream.authorized && chainOf(peer)),
    PGSSLCERT: await saved('client.crt', cert),
    PGSSLKEY: await saved('client.key', key),
  };
}

/** Certificates are written to `folder`. The password stays off the command line, which other users can read. */
export async function libpqEnvironment(url: string, folder: string): Promise<Variables> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.on('error', () => undefined).connect();
  try {
    return {
      ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !name.startsWith('PG'))),
      PGHOST: client.host,
      PGPORT: String(client.port),
      PGUSER: client.user,
      PGPASSWORD: client.password ?? undefined,
      PGDATABASE: client.database,
      PGOPTIONS: new URL(url).searchParams.get('options') ?? process.env.PGOPTIONS,
      ...(await tlsVariables(client, folder)),
    };
  } finally {
    await client.end();
  }
}
