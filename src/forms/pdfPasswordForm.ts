import { z } from 'zod';

import { t } from '@/i18n';

export const pdfPasswordSchema = z.object({ password: z.string().min(1, t('viewer.password.required')) });
