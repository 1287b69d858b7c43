import type { Entity, Mutation, Refusal } from '@tender-finder/domain/sync';
import { formatList } from '@tender-finder/domain/text';
import type { SyncNotice } from './apply-result';

export const REFUSAL_MESSAGES: Record<Refusal, string> = {
  invalid: 'O servidor não aceitou estes dados.',
  forbidden: 'Você não tem permissão para esta alteração.',
  gone: 'O registro foi excluído em outro aparelho.',
  conflict:
    'Estes campos foram alterados em outro aparelho. Tentar de novo substitui o que foi escrito lá.',
  limit_reached: 'O limite do plano gratuito foi atingido.',
  subscription_required: 'Este recurso faz parte da assinatura.',
  read_only: 'A assinatura venceu e os dados estão somente para leitura.',
  cap_reached:
    'A empresa atingiu o máximo de registros deste tipo. Exclua os que não usa mais.',
  failed: 'O servidor falhou várias vezes ao gravar esta alteração.',
};

const OPERATION_NAMES: Record<Mutation['op'], string> = {
  create: 'inclusão',
  update: 'alteração',
  delete: 'exclusão',
};

function findEntity(
  entities: readonly Entity[],
  mutation: Mutation,
): Entity | undefined {
  return entities.find(({ name }) => name === mutation.entity);
}

export function describeMutation(
  entities: readonly Entity[],
  mutation: Mutation,
): string {
  return `${findEntity(entities, mutation)?.label ?? 'Registro'}: ${OPERATION_NAMES[mutation.op]}`;
}

/** One line for each labelled field, with the text that the user typed, so that it can be copied. */
export function describeFields(
  entities: readonly Entity[],
  mutation: Mutation,
): string[] {
  const entity = findEntity(entities, mutation);
  return Object.entries(mutation.fields).flatMap(([name, value]) => {
    const label = entity?.fieldLabels[name] ?? name;
    const isTypedText =
      entity?.typedFields?.includes(name) &&
      typeof value === 'string' &&
      value !== '';
    if (isTypedText) return `${label}: ${value}`;
    return mutation.op === 'update' ? label : [];
  });
}

export function describeNotice(
  entities: readonly Entity[],
  notice: SyncNotice,
): string {
  const entity = findEntity(entities, notice.mutation);
  if (notice.kind === 'merged')
    return entity?.duplicateMessage ?? 'Este registro já existia.';
  const fieldLabels = notice.lostFields.map(
    (name) => entity?.fieldLabels[name] ?? name,
  );
  return `Outro aparelho alterou depois de você: ${formatList(fieldLabels)}. Ficou a alteração mais recente.`;
}
