import {
  buildSignatureMessage,
  computeSealHash,
  describeVerification,
  parseSealedDocument,
  verifyChain,
} from '../../src';
import type {ChainEntry} from '../../src';
import {ENTRIES, buildDocument, buildInput, hashText, sealDocuments} from './buildChain';

const EDITED_DOCUMENT = buildDocument(2, {address: '15 Alder Road'});
const RESIGNED_ENTRIES = sealDocuments([buildDocument(1), EDITED_DOCUMENT, buildDocument(3)]);
const RECOMPUTED_ENTRIES = RESIGNED_ENTRIES.map((entry, index) => ({
  ...entry,
  signature: ENTRIES[index]!.signature,
}));

function updateVersion(version: number, fields: Partial<ChainEntry>): ChainEntry[] {
  return ENTRIES.map(entry => (entry.version === version ? {...entry, ...fields} : entry));
}

function removeVersion(version: number): ChainEntry[] {
  return ENTRIES.filter(entry => entry.version !== version);
}

describe('seal format', () => {
  test.each([
    ['abc', null],
    ['a', 'bc'],
  ])('hashes %j followed by %j', (canonicalJson, prevSealHash) => {
    expect(computeSealHash(canonicalJson, prevSealHash, hashText)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('the signed message of a first seal has an empty previous hash', () => {
    expect(
      buildSignatureMessage({
        orgId: 'org',
        uprn: '42',
        chainIndex: 1,
        prevSealHash: null,
        sealHash: 'ab',
      }),
    ).toBe('org:42:1::ab');
  });

  test('refuses a document with an unknown formatVersion', () => {
    expect(() => parseSealedDocument('{"formatVersion":2}')).toThrow(
      'formatVersion must be 1, received 2',
    );
  });
});

describe('an intact chain', () => {
  test('counts each entry and each distinct photo', () => {
    expect(verifyChain(buildInput())).toEqual({
      isIntact: true,
      firstBreak: null,
      checkedEntryCount: 3,
      uncheckedEntryCount: 0,
      checkedPhotoCount: 3,
      uncheckedPhotoCount: 0,
    });
  });

  test.each([
    ['entries in any order', {entries: [...ENTRIES].reverse()}],
    ['entries newer than the trusted ones', {trustedEntries: ENTRIES.slice(0, 1)}],
    ['no entries', {entries: [], trustedEntries: []}],
  ])('may have %s', (_title, fields) => {
    expect(verifyChain(buildInput(fields)).isIntact).toBe(true);
  });

  test('is described with what was and was not checked', () => {
    const input = buildInput({
      entries: updateVersion(2, {canonicalJson: null}),
      storedPhotoHashes: new Map([['photo-1', 'hash-1']]),
    });

    expect(describeVerification(verifyChain(input))).toEqual({
      title: 'Intact',
      breakDetail: null,
      passedChecks: [
        '2 seals match their surveys',
        'Each seal links to the one before',
        'Server signatures are valid',
        '1 photo matches its hash',
      ],
      skippedChecks: [
        '1 seal belongs to another case, so only its link and signature were checked',
        '2 photos are not on this device to check',
      ],
    });
  });
});

describe('tampering', () => {
  test.each([
    [
      'an edited survey',
      2,
      'hashMismatch',
      updateVersion(2, {canonicalJson: JSON.stringify(EDITED_DOCUMENT)}),
    ],
    ['a removed first entry', 1, 'entryMissing', removeVersion(1)],
    ['a removed middle entry', 2, 'entryMissing', removeVersion(2)],
    ['a removed last entry', 3, 'entryMissing', removeVersion(3)],
    ['a removed chain', 1, 'entryMissing', []],
    [
      'a removed entry with the next renumbered',
      2,
      'linkMismatch',
      removeVersion(2).map((entry, index) => ({...entry, chainIndex: index + 1})),
    ],
    ['a chain recomputed with the signing key', 2, 'trustedEntryMismatch', RESIGNED_ENTRIES],
    ['an altered version number', 2, 'trustedEntryMismatch', updateVersion(2, {version: 9})],
  ])('with trusted entries, %s breaks at version %d', (_title, version, reason, entries) => {
    expect(verifyChain(buildInput({entries}))).toMatchObject({
      isIntact: false,
      firstBreak: {version, surveyId: `survey-${version}`, reason},
    });
  });

  test.each([
    ['an unreadable document', 2, 'hashMismatch', updateVersion(2, {canonicalJson: ''})],
    ['a recomputed chain', 2, 'signatureInvalid', RECOMPUTED_ENTRIES],
    ['an altered version number', 2, 'documentMismatch', updateVersion(2, {version: 9})],
    ['an entry moved to another case', 2, 'documentMismatch', updateVersion(2, {caseId: 'case-2'})],
    ['a gap', 3, 'indexMismatch', removeVersion(2)],
  ])('without trusted entries, %s breaks at version %d', (_title, version, reason, entries) => {
    expect(verifyChain(buildInput({entries, trustedEntries: []})).firstBreak).toMatchObject({
      version,
      reason,
    });
  });

  test('a repeated entry breaks at its own version', () => {
    const entries = [...ENTRIES, ...ENTRIES.slice(1, 2)];

    expect(verifyChain(buildInput({entries})).firstBreak).toMatchObject({
      version: 2,
      reason: 'indexMismatch',
    });
  });

  test.each([
    ['other-hash', 'photoMismatch'],
    [null, 'photoMissing'],
  ])(
    'a stored photo hash of %j breaks at the first version with that photo',
    (storedHash, reason) => {
      const storedPhotoHashes = new Map([['photo-2', storedHash]]);

      expect(verifyChain(buildInput({storedPhotoHashes})).firstBreak).toMatchObject({
        version: 2,
        reason,
      });
    },
  );

  test('a break is described with its version, date and reason', () => {
    expect(
      describeVerification(verifyChain(buildInput({entries: removeVersion(2)}))),
    ).toMatchObject({
      title: 'Break at version 2',
      breakDetail: 'Sealed 2 Jan 2027, 12:00. This seal has been removed from the chain.',
    });
  });
});
