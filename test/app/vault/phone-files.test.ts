import { describe, expect, jest, test } from '@jest/globals';
import { viewDocument } from '@react-native-documents/viewer';
import { uploadFileEndpoint } from '@tender-finder/domain/vault';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { phoneFilePicker } from '../../../app/platform/files/phone-file-picker';
import { phoneFileSharer } from '../../../app/platform/files/phone-file-sharer';
import { createPhoneLocalFiles } from '../../../app/platform/files/phone-local-files';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-sharing');

const limit = uploadFileEndpoint.upload;
const content = new Uint8Array([1, 2, 3]);
const description = {
  fileName: 'Certidão.pdf',
  contentType: 'application/pdf',
};

function createPickerResult() {
  const file = new File(Paths.cache, 'picked');
  file.write(content);
  return { file, result: { assets: [{ uri: file.uri, name: 'cnd.pdf' }] } };
}

describe('the picker', () => {
  test('reads the picked file and deletes its cached copy', async () => {
    const { file, result } = createPickerResult();
    jest.mocked(getDocumentAsync).mockResolvedValue(result);

    expect(await phoneFilePicker.pickFile([], limit)).toEqual({
      name: 'cnd.pdf',
      content,
    });
    expect(file.exists).toBe(false);
  });

  test('refuses an oversized file and deletes its cached copy', async () => {
    const { file, result } = createPickerResult();
    jest.mocked(getDocumentAsync).mockResolvedValue(result);

    await expect(
      phoneFilePicker.pickFile([], { ...limit, maxBytes: 2 }),
    ).rejects.toThrow('exceeds maxBytes');
    expect(file.exists).toBe(false);
  });

  test('asks for library photos in a representation other than HEIC', async () => {
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue(createPickerResult().result);

    await phoneFilePicker.pickPhoto?.('library', limit);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        preferredAssetRepresentationMode: 'compatible',
      }),
    );
  });

  test('says how to allow a denied camera', async () => {
    jest
      .mocked(requestCameraPermissionsAsync)
      .mockResolvedValue({ granted: false });

    await expect(
      phoneFilePicker.pickPhoto?.('camera', limit),
    ).rejects.toMatchObject({
      userMessage: expect.stringContaining('ajustes'),
    });
  });
});

describe('the sharer', () => {
  const getExportedFile = () =>
    new File(Paths.cache, 'export', description.fileName);

  test('writes a stream to disk and shares that file', async () => {
    await phoneFileSharer.shareStream(description, async (destination) => {
      const writer = destination.getWriter();
      await writer.write(content);
      await writer.write(content);
      await writer.close();
    });

    expect(shareAsync).toHaveBeenCalledWith(getExportedFile().uri, {
      mimeType: 'application/pdf',
    });
    expect([...(await getExportedFile().bytes())]).toEqual([1, 2, 3, 1, 2, 3]);
  });

  test('deletes the file of a failed download', async () => {
    await expect(
      phoneFileSharer.shareStream(description, () =>
        Promise.reject(new Error('Connection lost')),
      ),
    ).rejects.toThrow('Connection lost');

    expect(getExportedFile().exists).toBe(false);
  });

  test("opens a file in the system's viewer", async () => {
    await phoneFileSharer.viewFile(description, content);

    expect(viewDocument).toHaveBeenCalledWith({
      uri: getExportedFile().uri,
      mimeType: 'application/pdf',
    });
  });

  test('erases its copies on request', async () => {
    await phoneFileSharer.shareBytes(description, content);

    phoneFileSharer.eraseCopies?.();

    expect(getExportedFile().exists).toBe(false);
  });
});

describe('local files', () => {
  test('are read back after a restart', async () => {
    await createPhoneLocalFiles().write('users/a/files/1', content);

    expect(await createPhoneLocalFiles().read('users/a/files/1')).toEqual(
      content,
    );
  });

  test('are listed by prefix until removed', async () => {
    const files = createPhoneLocalFiles();
    for (const key of ['users/b/1', 'users/b/2', 'users/c/1'])
      await files.write(key, content);

    await files.remove('users/b/1');

    expect(await files.listKeys('users/b/')).toEqual(['users/b/2']);
  });
});
