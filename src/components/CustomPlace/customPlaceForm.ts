import {z} from 'zod';
import {i18n} from '../../i18n';
import {zCategory} from '../../types/api/zod.gen';
import {createTextSchema} from '../../utils/textSchemas';

const NAME_LIMIT = 200;
const ADDRESS_LIMIT = 300;

export const customPlaceSchema = z.object({
  name: createTextSchema(NAME_LIMIT).min(1, {
    error: () => i18n.t('customPlace.nameRequired'),
  }),
  category: zCategory,
  address: createTextSchema(ADDRESS_LIMIT),
  position: z.object({lat: z.number(), lng: z.number()}).nullable(),
});

export type CustomPlaceValues = z.infer<typeof customPlaceSchema>;
