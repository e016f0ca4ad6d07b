import { accountChangeSchema, emailField } from '@kapitaso/contract/accounts';
import { z } from 'zod';

export const addressFormSchema = z.object({ email: emailField });

export const displayNameFormSchema = accountChangeSchema.pick({ displayName: true });
