import { z } from 'zod';
import { ufSchema } from './states';

export const ibgeCityCodeSchema = z
  .string()
  .regex(/^\d{7}$/, 'Escolha um município da lista');

export const citySchema = z.object({
  ibgeCode: ibgeCityCodeSchema,
  name: z.string(),
  uf: ufSchema,
});
export type City = z.infer<typeof citySchema>;

export function formatCity({ name, uf }: { name: string; uf: string }): string {
  return [name, uf].filter(Boolean).join('/');
}
