import { idSchema } from '@tiedown/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
export const stopParamsSchema = idParamsSchema.extend({ stopId: idSchema });
