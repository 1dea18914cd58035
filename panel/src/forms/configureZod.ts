import { z } from 'zod';

// The content security policy forbids eval, which zod otherwise tries when a schema is created.
z.config({ jitless: true });
