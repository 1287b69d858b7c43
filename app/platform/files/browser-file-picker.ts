import { getDocumentAsync } from 'expo-document-picker';
import { assertFileSize, type FilePicker } from './file-picker';

export const browserFilePicker: FilePicker = {
  async pickFile(contentTypes, limit) {
    const { assets } = await getDocumentAsync({
      type: contentTypes,
      base64: false,
    });
    const asset = assets?.[0];
    if (!asset?.file) return undefined;
    URL.revokeObjectURL(asset.uri);
    assertFileSize(asset.file.size, limit);
    return {
      name: asset.name,
      content: new Uint8Array(await asset.file.arrayBuffer()),
    };
  },
};
