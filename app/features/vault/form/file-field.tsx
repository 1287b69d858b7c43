import Camera from 'lucide-react-native/icons/camera';
import FileCheck from 'lucide-react-native/icons/file-check';
import Image from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../../platform/platform';
import { Button, Field, ListCard, ListRow, Row } from '../../../ui';
import { describeFile } from '../describe-document';
import type { DocumentFile, FileSource } from './use-document-file';

const SOURCES = [
  { source: 'file', label: 'Escolher arquivo', icon: Paperclip },
  { source: 'camera', label: 'Tirar foto', icon: Camera },
  { source: 'library', label: 'Galeria', icon: Image },
] as const;

interface FileFieldProps {
  file: DocumentFile | undefined;
  error: string | undefined;
  onPick: (source: FileSource) => void;
}

export function FileField({
  file,
  error,
  onPick,
}: FileFieldProps): ReactElement {
  const { pickPhoto } = usePlatform().filePicker;
  const sources = SOURCES.filter(
    ({ source }) => source === 'file' || pickPhoto,
  );
  return (
    <Field
      label="Arquivo"
      hint={
        file
          ? undefined
          : 'PDF, JPG ou PNG de até 20 MB. Com o PDF de uma certidão, preenchemos o resto.'
      }
      error={error}
    >
      {file && (
        <ListCard>
          <ListRow
            icon={FileCheck}
            title={file.name}
            description={describeFile(file.details)}
          />
        </ListCard>
      )}
      <Row wrap>
        {sources.map(({ source, label, icon }) => (
          <Button
            key={source}
            label={file && source === 'file' ? 'Trocar arquivo' : label}
            icon={icon}
            variant="secondary"
            onPress={() => onPick(source)}
            style={source === 'file' ? styles.fileButton : styles.photoButton}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  fileButton: { width: '100%' },
  photoButton: { flexGrow: 1 },
});
