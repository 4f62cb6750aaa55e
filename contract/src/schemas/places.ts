import { z } from 'zod';

import { orNull, StorableString } from './common';

const Locator = StorableString.max(1_000);

/** A place in a booklet, for reading positions, notes, search results and sources alike. */
export const Place = z.discriminatedUnion('format', [
  z.object({ format: z.literal('pdf'), page: z.int32().min(1) }),
  z.object({ format: z.literal('html'), anchor: Locator }),
  z.object({
    format: z.literal('epub'),
    href: Locator.describe("The document's path from the root of the EPUB's archive"),
    anchor: orNull(Locator),
    cfi: orNull(Locator),
  }),
]);
export type Place = z.infer<typeof Place>;
