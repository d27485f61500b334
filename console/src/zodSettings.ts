import { z } from 'zod';

// The content security policy forbids eval, which zod tries as each schema is made unless told first.
z.config({ jitless: true });
