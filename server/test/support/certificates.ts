import { generateKeyPairSync } from 'node:crypto';
import { day } from '@icm/domain/time/durations';
import forge from 'node-forge';

const { pki, md } = forge;

function issue(commonName, extensions, issuer?) {
  const { publicKey, privateKey: key } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const subject = [{ name: 'commonName', value: commonName }];
  const certificate = pki.createCertificate();
  certificate.publicKey = pki.publicKeyFromPem(publicKey);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - day);
  certificate.validity.notAfter = new Date(Date.now() + day);
  certificate.setSubject(subject);
  certificate.setIssuer(issuer?.subject ?? subject);
  certificate.setExtensions(extensions);
  certificate.sign(pki.privateKeyFromPem(issuer?.key ?? key), md.sha256.create());
  return { subject, key, cert: pki.certificateToPem(certificate) };
}

/** A plant's own authority, and the certificate that it gave to a broker at 127.0.0.1. */
export function plantCertificates() {
  const authority = issue('Plant CA', [{ name: 'basicConstraints', cA: true }]);
  const altNames = [{ type: 7, ip: '127.0.0.1' }];
  const { key, cert } = issue('Broker', [{ name: 'subjectAltName', altNames }], authority);
  return { ca: authority.cert, key, cert };
}
