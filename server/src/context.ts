import type { AuthPolicy } from './auth/policy';
import type { Database } from './database/tables';
import type { MediaStore } from './media/stores/mediaStore';

/** All that the routes depend on. */
export type Context = Database & { media: MediaStore; now: () => Date; policy: AuthPolicy };
