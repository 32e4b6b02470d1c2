import assert from 'node:assert/strict';
import { verify, X509Certificate } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { localWorker } from '@glowsmith/engine/export/testing/exportFixtures';

import { createTemporaryDirectory, runTool } from './externalTools';

const PASSWORD = 'store secret!';
const directory = createTemporaryDirectory();
const runInDirectory = (command, ...parameters) => runTool(command, parameters, { cwd: directory });

function generateWithKeytool(fileName, alias, ...options) {
  runInDirectory(
    'keytool',
    '-genkeypair',
    '-keystore',
    fileName,
    '-storepass',
    PASSWORD,
    '-alias',
    alias,
    '-dname',
    `CN=${alias}`,
    ...options,
  );
}

function unlockFile(fileName, credentials = {}) {
  return localWorker.unlockKeystore(readFileSync(`${directory}/${fileName}`), {
    storePassword: PASSWORD,
    alias: '',
    keyPassword: '',
    ...credentials,
  });
}

async function assertSignsAs(key, expectedSubject) {
  const content = Buffer.from('content');
  const certificate = new X509Certificate(key.certificate);
  assert.equal(certificate.subject, expectedSubject);
  assert.ok(
    verify('sha256', content, certificate.publicKey, await localWorker.signContent(key, content)),
  );
}

writeFileSync(
  `${directory}/created.p12`,
  await localWorker.createKeystore({ ownerName: 'Студия', alias: 'upload', password: PASSWORD }),
);
generateWithKeytool(
  'two.jks',
  'first',
  '-storetype',
  'JKS',
  '-keyalg',
  'RSA',
  '-keypass',
  PASSWORD,
);
generateWithKeytool('two.jks', 'second', '-keyalg', 'RSA', '-keypass', 'key secret');

test('keytool decrypts the key of a created keystore', () => {
  assert.match(
    runInDirectory(
      'keytool',
      '-certreq',
      '-keystore',
      'created.p12',
      '-storepass',
      PASSWORD,
      '-alias',
      'upload',
    ),
    /CERTIFICATE REQUEST/,
  );
});

test('OpenSSL finds a certificate in a created keystore that is valid for over 25 years', () => {
  const certificate = new X509Certificate(
    runInDirectory(
      'openssl',
      'pkcs12',
      '-in',
      'created.p12',
      '-passin',
      `pass:${PASSWORD}`,
      '-nodes',
    ),
  );
  assert.equal(certificate.subject, 'CN=Студия');
  assert.ok(new Date(certificate.validTo).getFullYear() > new Date().getFullYear() + 25);
});

test('a JKS key with its own password is selected by its alias', async () => {
  await assertSignsAs(
    await unlockFile('two.jks', { alias: ' Second ', keyPassword: 'key secret' }),
    'CN=second',
  );
});

for (const [credentials, code] of [
  [{ storePassword: 'wrong' }, 'export.storePasswordWrong'],
  [{ alias: '' }, 'export.aliasWrong'],
  [{ alias: 'second' }, 'export.keyPasswordWrong'],
]) {
  test(`a JKS file with ${JSON.stringify(credentials)} fails with ${code}`, () =>
    assert.rejects(unlockFile('two.jks', credentials), { code }));
}

test('a PKCS#12 file from keytool signs', async () => {
  generateWithKeytool('modern.p12', 'modern', '-keyalg', 'RSA');
  await assertSignsAs(await unlockFile('modern.p12'), 'CN=modern');
});

test('a PKCS#12 file with the 3DES and RC2 of Java 8 signs', async () => {
  generateWithKeytool('legacy.p12', 'legacy', '-keyalg', 'RSA', '-J-Dkeystore.pkcs12.legacy');
  await assertSignsAs(await unlockFile('legacy.p12'), 'CN=legacy');
});

test('a PKCS#12 file from OpenSSL with a non-ASCII password signs', async () => {
  runInDirectory(
    'openssl',
    'req',
    '-x509',
    '-newkey',
    'rsa:2048',
    '-nodes',
    '-subj',
    '/CN=openssl',
    '-keyout',
    'key.pem',
    '-out',
    'certificate.pem',
  );
  runInDirectory(
    'openssl',
    'pkcs12',
    '-export',
    '-inkey',
    'key.pem',
    '-in',
    'certificate.pem',
    '-passout',
    'pass:пароль é',
    '-out',
    'openssl.p12',
  );
  await assertSignsAs(await unlockFile('openssl.p12', { storePassword: 'пароль é' }), 'CN=openssl');
});

test('an elliptic-curve key is refused', async () => {
  generateWithKeytool('curve.p12', 'curve', '-keyalg', 'EC');
  await assert.rejects(unlockFile('curve.p12'), { code: 'export.keyUnsupported' });
});
