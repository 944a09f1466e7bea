import {randomBytes} from 'node:crypto';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {buildPhoto, PHOTO_BYTES} from '../support/builders';
import {createAssignedCase} from '../support/organisation';
import {startTestServer} from '../support/server';

const server = await startTestServer();
const OTHER_BYTES = Buffer.from('other bytes');

describe('PUT /photos/{id}', () => {
  test('stores nothing when the bytes do not match the SHA-256', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto();

    const response = await surveyor.uploadPhoto(caseId, photo, OTHER_BYTES);

    expect(response).toMatchObject({status: 422, body: {code: 'photo_hash_mismatch'}});
    expect((await surveyor.get(`/photos/${photo.id}`)).status).toBe(404);
  });

  test('stores a photo that arrives in many chunks', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const bytes = randomBytes(1_000_000);
    const photo = buildPhoto(bytes);

    await surveyor.uploadPhoto(caseId, photo, bytes);

    expect((await surveyor.get(`/photos/${photo.id}`)).bytes.equals(bytes)).toBe(true);
  });

  test('keeps the first bytes when others arrive for the same id', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto();
    await surveyor.uploadPhoto(caseId, photo);

    const response = await surveyor.uploadPhoto(
      caseId,
      buildPhoto(OTHER_BYTES, {id: photo.id}),
      OTHER_BYTES,
    );

    expect(response).toMatchObject({status: 422, body: {code: 'photo_conflict'}});
    expect((await surveyor.get(`/photos/${photo.id}`)).bytes).toEqual(PHOTO_BYTES);
  });

  test.each([
    [0, 422],
    [20 * 1024 * 1024 + 1, 413],
  ])('answers a photo of %i bytes with %i', async (byteCount, expectedStatus) => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const bytes = Buffer.alloc(byteCount);

    expect((await surveyor.uploadPhoto(caseId, buildPhoto(bytes), bytes)).status).toBe(
      expectedStatus,
    );
  });

  test('rejects a surveyor who was never assigned to the case', async () => {
    const {secondSurveyor, caseId} = await createAssignedCase(server);

    expect((await secondSurveyor.uploadPhoto(caseId, buildPhoto())).status).toBe(404);
  });

  test('stores a repeated upload again when its object was lost', async () => {
    const {orgId, surveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto();
    await surveyor.uploadPhoto(caseId, photo);
    await rm(path.join(server.photoDirectory, orgId), {recursive: true});

    await surveyor.uploadPhoto(caseId, photo);

    expect((await surveyor.get(`/photos/${photo.id}`)).bytes).toEqual(PHOTO_BYTES);
  });

  test('acknowledges concurrent uploads of the same photo', async () => {
    const {surveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto();
    const expectedResponse = {status: 200, body: {id: photo.id, sha256: photo.sha256}};

    const responses = await Promise.all([
      surveyor.uploadPhoto(caseId, photo),
      surveyor.uploadPhoto(caseId, photo),
    ]);

    expect(responses).toMatchObject([expectedResponse, expectedResponse]);
  });
});

describe('GET /photos/{id}', () => {
  async function downloadThumbnail(bytes: Buffer) {
    const {surveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto(bytes);
    await surveyor.uploadPhoto(caseId, photo, bytes);
    return surveyor.get(`/photos/${photo.id}`, {size: 'thumbnail'});
  }

  test('hides a photo from a surveyor who may not read its case', async () => {
    const {surveyor, secondSurveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto();
    await surveyor.uploadPhoto(caseId, photo);

    expect((await secondSurveyor.get(`/photos/${photo.id}`)).status).toBe(404);
  });

  test.each([
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a damaged JPEG', Buffer.from('ffd8ffe00010', 'hex')],
  ])('makes no thumbnail of %s', async (_description, bytes) => {
    expect(await downloadThumbnail(bytes)).toMatchObject({
      status: 422,
      body: {code: 'photo_unreadable'},
    });
  });

  test('returns the original bytes with their content type', async () => {
    const {lead, surveyor, caseId} = await createAssignedCase(server);
    const photo = buildPhoto(PHOTO_BYTES, {contentType: 'image/png'});
    await surveyor.uploadPhoto(caseId, photo);

    const response = await lead.get(`/photos/${photo.id}`);

    expect(response.bytes).toEqual(PHOTO_BYTES);
    expect(response.headers.get('Content-Type')).toBe('image/png');
  });

  // The stored image is landscape and black, with a white top left corner.
  test.each([
    [1, {left: 0, top: 0}, 480],
    [2, {left: 479, top: 0}, 480],
    [3, {left: 479, top: 239}, 480],
    [4, {left: 0, top: 239}, 480],
    [5, {left: 0, top: 0}, 240],
    [6, {left: 239, top: 0}, 240],
    [7, {left: 239, top: 479}, 240],
    [8, {left: 0, top: 479}, 240],
  ])(
    'turns a thumbnail with EXIF orientation %i upright',
    async (orientation, whiteCorner, expectedWidth) => {
      const original = await sharp({
        create: {width: 200, height: 200, channels: 3, background: 'white'},
      })
        .extend({right: 760, bottom: 280, background: 'black'})
        .withMetadata({orientation})
        .jpeg()
        .toBuffer();

      const {bytes} = await downloadThumbnail(original);

      const [red] = await sharp(bytes)
        .extract({...whiteCorner, width: 1, height: 1})
        .raw()
        .toBuffer();
      expect(red).toBeGreaterThan(240);
      expect((await sharp(bytes).metadata()).width).toBe(expectedWidth);
    },
  );
});
