import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import {
  type CryptoKey,
  generateKeyPair,
  type JWTPayload,
  SignJWT,
} from 'jose';

// Apple's verifier requires these marker extensions.
const INTERMEDIATE_MARKER_OID = '1.2.840.113635.100.6.2.1';
const LEAF_MARKER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

interface Identity {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

/** Self-signed when `issuer` is omitted. */
async function issueCertificate(
  name: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const subject = `CN=${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions,
  });
  return { certificate, privateKey };
}

/** Signs payloads as the App Store does, under a certificate chain generated on the spot. */
export async function createAppleSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueCertificate('Stand-in Root', [authority]);
  const intermediate = await issueCertificate(
    'Stand-in Intermediate',
    [authority, new Extension(INTERMEDIATE_MARKER_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'Stand-in Signing',
    [new Extension(LEAF_MARKER_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) =>
    certificate.toString('base64'),
  );
  return {
    rootCertificate: root.certificate.toString('base64'),
    signPayload: (payload: JWTPayload): Promise<string> =>
      new SignJWT(payload)
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
