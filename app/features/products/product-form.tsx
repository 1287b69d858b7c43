import { formatNumber } from '@tender-finder/domain/numbers';
import {
  type Product,
  productEntity,
  type ProductFields,
  productInputSchema,
} from '@tender-finder/domain/products';
import { pickChangedFields } from '@tender-finder/domain/sync';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import {
  Button,
  FieldRow,
  FormMoneyField,
  FormTextField,
  IconButton,
  Notice,
  Screen,
  useActionRunner,
  useConfirm,
  useDiscardGuard,
  useSchemaForm,
  useToast,
} from '../../ui';
import { useCompany } from '../companies';

export function ProductForm({
  product,
}: {
  product: Product | undefined;
}): ReactElement {
  const { replica } = useCompany();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const runAction = useActionRunner();
  const confirm = useConfirm();
  const { control, formState, submit, submitError } = useSchemaForm({
    schema: productInputSchema,
    defaultValues: {
      name: product?.name ?? '',
      unit: product?.unit ?? '',
      unitCost: product ? formatNumber(product.unitCost, { minPlaces: 2 }) : '',
      brand: product?.brand ?? '',
      code: product?.code ?? '',
    },
    onSubmit(fields) {
      const productId = saveProduct(fields);
      closeForm();
      if (!replica.isParked(productId)) showToast('Produto salvo');
    },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveProduct(fields: ProductFields): string {
    if (!product) return replica.createRow(productEntity, fields);
    replica.updateRow(
      productEntity,
      product.id,
      pickChangedFields(fields, { ...product }),
    );
    return product.id;
  }

  async function deleteProduct({ id, name }: Product): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Excluir produto?',
      message: `“${name}” sai da lista de toda a equipe.`,
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    replica.deleteRow(productEntity, id);
    closeForm();
  }

  return (
    <Screen
      title={product ? 'Editar produto' : 'Novo produto'}
      actions={
        product && (
          <IconButton
            icon={Trash}
            color="danger"
            label="Excluir produto"
            onPress={() => runAction(() => deleteProduct(product))}
          />
        )
      }
      footer={
        <>
          <Notice tone="danger" message={submitError} />
          <Button label="Salvar" onPress={submit} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Produto"
        placeholder="Ex.: Detergente neutro 500 ml"
        autoFocus={!product}
      />
      <FieldRow minFieldWidth={150}>
        <FormTextField
          control={control}
          name="unit"
          label="Unidade"
          placeholder="Ex.: caixa com 12"
          autoCorrect={false}
        />
        <FormMoneyField control={control} name="unitCost" label="Custo" />
      </FieldRow>
      <FieldRow minFieldWidth={150}>
        <FormTextField
          control={control}
          name="brand"
          label="Marca (opcional)"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="code"
          label="Código (opcional)"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      </FieldRow>
    </Screen>
  );
}
