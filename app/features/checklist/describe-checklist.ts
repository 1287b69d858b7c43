import { formatCount } from '@tender-finder/domain/numbers';
import {
  type Checklist,
  type ChecklistColor,
  type ChecklistRow,
  describeChecklistState,
  type VaultDocument,
} from '@tender-finder/domain/vault';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ColorName, IconSource } from '../../ui';

interface Description {
  text: string;
  icon: IconSource;
  color: ColorName;
}

const APPEARANCES: Record<ChecklistColor, Omit<Description, 'text'>> = {
  green: { icon: CircleCheck, color: 'success' },
  amber: { icon: TriangleAlert, color: 'warning' },
  red: { icon: CircleX, color: 'danger' },
  grey: { icon: CircleMinus, color: 'muted' },
};

function getWorstColor({
  redCount,
  amberCount,
  greenCount,
}: Checklist<VaultDocument>): ChecklistColor {
  if (redCount > 0) return 'red';
  if (amberCount > 0) return 'amber';
  return greenCount > 0 ? 'green' : 'grey';
}

/** `8 de 8 documentos` */
export function describeChecklist(
  checklist: Checklist<VaultDocument>,
): Description {
  const total = formatCount(checklist.requiredCount, 'documento', 'documentos');
  return {
    text: `${checklist.greenCount} de ${total}`,
    ...APPEARANCES[getWorstColor(checklist)],
  };
}

function describeState(row: ChecklistRow<VaultDocument>): string {
  if (row.state !== 'missing') return describeChecklistState(row);
  return row.isRequired ? 'Falta: toque para adicionar' : 'Se o edital pedir';
}

export function describeRow(row: ChecklistRow<VaultDocument>): Description {
  return { text: describeState(row), ...APPEARANCES[row.color] };
}
