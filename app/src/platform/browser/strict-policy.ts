import { z } from 'zod';

// The content security policy forbids the generated code that zod would otherwise try to run.
z.config({ jitless: true });
