import { KeyObject, sign } from 'node:crypto';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

// Apple's library requires these extensions on the intermediate and leaf certificates.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

async function issueCertificate(subject, extensions, issuer) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return { keys, certificate };
}

function encodeJson(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns a new root certificate and a function that signs JWS payloads as the App Store does. */
export async function createAppStoreSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('CN=Root', [authority]);
  const intermediateExtensions = [authority, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)];
  const intermediate = await issueCertificate('CN=Intermediate', intermediateExtensions, root);
  const leaf = await issueCertificate(
    'CN=Leaf',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload(payload) {
      const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
      const key = { key: KeyObject.from(leaf.keys.privateKey), dsaEncoding: 'ieee-p1363' };
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}
