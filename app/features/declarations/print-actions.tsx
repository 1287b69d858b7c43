import type { PrintableDocument } from '@tender-finder/domain/printing';
import { useMutation } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../platform/platform';
import { Button, Notice, Row } from '../../ui';

type Output = (printable: PrintableDocument) => Promise<void>;

/** A screen's footer: print, and share as PDF where the platform can. */
export function PrintActions({
  printable,
}: {
  printable: PrintableDocument;
}): ReactElement {
  const { print, sharePdf } = usePlatform().printer;
  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: (output: Output) => output(printable),
    networkMode: 'always',
  });
  return (
    <>
      {isError && (
        <Notice
          tone="danger"
          message="Não foi possível gerar o documento. Tente de novo."
        />
      )}
      <Row wrap>
        <Button
          variant={sharePdf ? 'secondary' : 'primary'}
          icon={Printer}
          label={sharePdf ? 'Imprimir' : 'Imprimir ou salvar em PDF'}
          isLoading={isPending && variables === print}
          onPress={() => mutate(print)}
          style={styles.button}
        />
        {sharePdf && (
          <Button
            icon={Share}
            label="Compartilhar PDF"
            isLoading={isPending && variables === sharePdf}
            onPress={() => mutate(sharePdf)}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
